import { useSelector } from 'react-redux';
import NewRecallNotice from '../../components/NewRecallNotice';
import Notice from '../../components/Notice';
import { selectNewlyRecalledItems, selectRecalledEntries } from '../../store/selectors/pantry';

export default function RecalledNotice({ isListShown, onOpenItem, onShowRecalled }) {
  const recalledEntries = useSelector(selectRecalledEntries);
  const newlyRecalledItems = useSelector(selectNewlyRecalledItems);

  if (newlyRecalledItems.length > 0)
    return <NewRecallNotice items={newlyRecalledItems} onOpenItem={onOpenItem} />;
  if (recalledEntries.length === 0) return null;
  if (recalledEntries.length === 1) {
    return (
      <Notice
        tone="red"
        title="1 item is recalled"
        message="Check its lot before you eat it."
        onPress={() => onOpenItem(recalledEntries[0].item.id)}
      />
    );
  }
  return (
    <Notice
      tone="red"
      title={`${recalledEntries.length} items are recalled`}
      message="Check their lots before you eat them."
      onPress={isListShown ? undefined : onShowRecalled}
    />
  );
}
