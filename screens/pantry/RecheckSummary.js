import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import { selectRecheckSummary } from '../../store/selectors/session';
import { recheckSummaryDismissed } from '../../store/slices/recheckSlice';
import { formatCount, joinDetails } from '../../utils/format';

const MAX_ROW_COUNT = 20;
const STOP_EXPLANATIONS = {
  cancelled: 'You cancelled the recheck.',
  rateLimited: 'The recall service is busy.',
  requestFailed: 'The recall service gave no usable answer.',
  saveFailed: 'The results couldn’t be saved. Your phone may be out of space.',
};

function getTitle({ newlyRecalledItems, stopReason }) {
  if (newlyRecalledItems.length > 0)
    return `${formatCount(newlyRecalledItems.length, 'item')} turned red`;
  return stopReason ? 'Recheck stopped' : 'No new recalls found';
}

export default function RecheckSummary({ onOpenItem }) {
  const dispatch = useDispatch();
  const summary = useSelector(selectRecheckSummary);
  const isFocused = useIsFocused();
  if (!summary || !isFocused) return null;

  const { stopReason, checkedCount, uncheckedCount, recalledCount, namedCount } = summary;
  const handleClose = () => dispatch(recheckSummaryDismissed());

  function renderItems(items, rowProps) {
    if (items.length === 0) return null;
    const handleOpen = (itemId) => {
      handleClose();
      onOpenItem(itemId);
    };
    return (
      <View>
        {items.slice(0, MAX_ROW_COUNT).map((item, index) => (
          <Row
            key={item.id}
            isFirst={index === 0}
            title={item.name}
            onPress={() => handleOpen(item.id)}
            {...rowProps}
          />
        ))}
      </View>
    );
  }

  return (
    <Sheet
      title={getTitle(summary)}
      onClose={handleClose}
      footer={<Button label="Done" onPress={handleClose} />}
    >
      {renderItems(summary.newlyRecalledItems, {
        icon: 'warning',
        tone: 'red',
        detail: 'Check its lot before you eat it',
      })}
      {stopReason && (
        <Notice
          tone="amber"
          title={`${formatCount(uncheckedCount, 'item')} not checked`}
          message={`${STOP_EXPLANATIONS[stopReason]} Recheck all continues from here next time.`}
        />
      )}
      {checkedCount > 0 && (
        <Notice
          tone="teal"
          icon="refresh"
          title={`${formatCount(checkedCount, 'item')} rechecked`}
          message={joinDetails(
            recalledCount > 0 ? `${recalledCount} flagged in your pantry` : 'Nothing is flagged',
            !stopReason &&
              namedCount > 0 &&
              `${namedCount} without a barcode searched by name only`,
          )}
        />
      )}
      {renderItems(summary.similarItems, {
        icon: 'search',
        tone: 'amber',
        detail: 'Has similar recalls by name',
      })}
    </Sheet>
  );
}
