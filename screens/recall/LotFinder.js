import { useState } from 'react';
import AppText from '../../components/AppText';
import HighlightedText from '../../components/HighlightedText';
import Notice from '../../components/Notice';
import SearchField from '../../components/SearchField';
import { findLotRanges } from '../../domain/lotSearch';
import { createExcerpt } from '../../utils/excerpts';
import { formatCount } from '../../utils/format';

const MAX_EXCERPT_COUNT = 8;

export default function LotFinder({ codeInfo }) {
  const [lotText, setLotText] = useState('');
  const ranges = findLotRanges(codeInfo, lotText);
  return (
    <>
      <SearchField
        label="Find your lot"
        isLabelHidden={false}
        placeholder="Lot code or date"
        value={lotText}
        onChangeText={setLotText}
      />
      {ranges?.length === 0 && (
        <Notice
          tone="amber"
          title="Not printed exactly like that"
          message="Your package may still be affected: reports also give ranges and write dates in other ways. Read the full list."
        />
      )}
      {ranges?.length > 0 && (
        <>
          <AppText variant="label" aria-live="polite">
            {`Found ${formatCount(ranges.length, 'time')} in the list`}
          </AppText>
          {ranges.slice(0, MAX_EXCERPT_COUNT).map((range) => (
            <HighlightedText key={range.start} selectable {...createExcerpt(codeInfo, range)} />
          ))}
          {ranges.length > MAX_EXCERPT_COUNT && (
            <AppText variant="caption">Type more of the code to narrow it down.</AppText>
          )}
        </>
      )}
    </>
  );
}
