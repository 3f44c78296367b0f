import { useDispatch } from 'react-redux';
import Card from '../../components/Card';
import Row from '../../components/Row';
import { isInPantry } from '../../domain/pantry';
import { toastShown } from '../../store/slices/sessionSlice';
import { setItemConsumed } from '../../store/thunks/items';

const IN_PANTRY_TEXT = {
  icon: 'archive',
  title: 'Used up or thrown away',
  detail: 'Stops rechecks, and keeps it in your spending',
};
const CONSUMED_TEXT = {
  icon: 'arrow-undo',
  title: 'Put back in the pantry',
  detail: 'It will be rechecked again',
};

export default function ItemActions({ item, onDelete }) {
  const dispatch = useDispatch();
  const isConsumed = !isInPantry(item);

  async function handleToggleConsumed() {
    if (await dispatch(setItemConsumed(item.id, !isConsumed))) {
      dispatch(toastShown('success', isConsumed ? 'Back in your pantry' : 'Marked as used up'));
    }
  }

  return (
    <Card variant="rows">
      <Row
        isFirst
        {...(isConsumed ? CONSUMED_TEXT : IN_PANTRY_TEXT)}
        onPress={handleToggleConsumed}
      />
      <Row icon="trash" tone="red" title="Delete item" onPress={onDelete} />
    </Card>
  );
}
