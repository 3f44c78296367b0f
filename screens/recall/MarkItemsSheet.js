import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import SearchField from '../../components/SearchField';
import Sheet from '../../components/Sheet';
import { filterEntriesByName, isInPantry } from '../../domain/pantry';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useTheme } from '../../hooks/useTheme';
import { selectPantryEntries } from '../../store/selectors/pantry';
import { toastShown } from '../../store/slices/sessionSlice';
import { setRecallMarks } from '../../store/thunks/items';
import { formatDate, joinDetails } from '../../utils/format';

const MIN_FILTERABLE_COUNT = 7;
const MAX_ROW_COUNT = 40;

export default function MarkItemsSheet({ recall, onClose }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const allEntries = useSelector(selectPantryEntries);
  const [isMarkedByItemId, setIsMarkedByItemId] = useState({});
  const [nameText, setNameText] = useState('');
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const entries = allEntries.filter(({ item }) => isInPantry(item));
  const filteredEntries = filterEntriesByName(entries, nameText);

  const [handleSave] = useExclusiveAction(async () => {
    const isSaved = await dispatch(setRecallMarks(recall, isMarkedByItemId));
    setHasSaveFailed(!isSaved);
    if (!isSaved) return;
    dispatch(toastShown('success', 'Marks saved'));
    onClose();
  });

  function renderRow({ item }, index) {
    const isMarked =
      isMarkedByItemId[item.id] ?? item.manualRecallNumbers.includes(recall.recallNumber);
    return (
      <Row
        key={item.id}
        role="checkbox"
        aria-checked={isMarked}
        isFirst={index === 0}
        title={item.name}
        detail={joinDetails(
          item.brand,
          item.purchaseDate && `Bought ${formatDate(item.purchaseDate)}`,
        )}
        trailing={
          <Icon
            name={isMarked ? 'checkbox' : 'square-outline'}
            size={26}
            color={isMarked ? colors.link : colors.inputBorder}
          />
        }
        onPress={() => setIsMarkedByItemId({ ...isMarkedByItemId, [item.id]: !isMarked })}
      />
    );
  }

  if (entries.length === 0) {
    return (
      <Sheet title="Mark as affected" onClose={onClose}>
        <EmptyState
          icon="basket"
          title="Your pantry is empty"
          message="Add an item to your pantry, then mark it here."
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Mark as affected"
      onClose={onClose}
      footer={
        <Button
          label="Save marks"
          disabled={Object.keys(isMarkedByItemId).length === 0}
          onPress={handleSave}
        />
      }
    >
      {hasSaveFailed && (
        <Notice tone="amber" message="The marks weren’t saved. Free up some space and try again." />
      )}
      <AppText variant="caption">A marked item stays red until you remove the mark.</AppText>
      {entries.length >= MIN_FILTERABLE_COUNT && (
        <SearchField label="Find an item" value={nameText} onChangeText={setNameText} />
      )}
      <View>{filteredEntries.slice(0, MAX_ROW_COUNT).map(renderRow)}</View>
      {filteredEntries.length === 0 && (
        <Notice tone="grey" icon="search" message="No pantry item has that name." />
      )}
      {filteredEntries.length > MAX_ROW_COUNT && (
        <Notice tone="grey" icon="search" message="Type a name to find the rest of your items." />
      )}
    </Sheet>
  );
}
