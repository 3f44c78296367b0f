import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { isInPantry } from '../../domain/pantry';
import { selectToday } from '../../store/selectors/session';
import { setItemConsumed } from '../../store/thunks/items';
import { formatRelativeDay } from '../../utils/format';

export default function ConsumedControl({ item }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const setConsumed = (isConsumed) => dispatch(setItemConsumed(item.id, isConsumed));

  if (isInPantry(item)) {
    return (
      <Button
        size="medium"
        variant="tinted"
        icon="archive-outline"
        label="Used up or thrown away"
        onPress={() => setConsumed(true)}
      />
    );
  }
  return (
    <Notice
      tone="grey"
      icon="archive"
      title={`Used up or thrown away ${formatRelativeDay(item.consumedAt, today)}`}
      message="It’s no longer rechecked, and still counts in your spending."
      action={{ label: 'Undo', icon: 'arrow-undo', onPress: () => setConsumed(false) }}
    />
  );
}
