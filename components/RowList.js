import { useState } from 'react';
import Button from './Button';
import Card from './Card';
import Row from './Row';

const EXPANSION_ROW_COUNT = 50;

/** A card with one Row per value, from `getRowProps(value)`. Further rows appear on request. */
export default function RowList({ values, getKey, getRowProps, initialRowCount }) {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const hiddenCount = values.length - rowCount;
  return (
    <>
      <Card variant="rows">
        {values.slice(0, rowCount).map((value, index) => (
          <Row key={getKey(value)} isFirst={index === 0} {...getRowProps(value)} />
        ))}
      </Card>
      {hiddenCount > 0 && (
        <Button
          size="medium"
          variant="tinted"
          label={`Show ${Math.min(hiddenCount, EXPANSION_ROW_COUNT)} more`}
          onPress={() => setRowCount(rowCount + EXPANSION_ROW_COUNT)}
        />
      )}
    </>
  );
}
