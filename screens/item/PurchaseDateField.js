import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { selectToday } from '../../store/selectors/session';
import { addToDate } from '../../utils/dates';
import { formatRelativeDay } from '../../utils/format';
import CalendarSheet from './CalendarSheet';

export default function PurchaseDateField({ control }) {
  const { field } = useController({ control, name: 'purchaseDate' });
  const today = useSelector(selectToday);
  const [isPicking, setIsPicking] = useState(false);
  const date = field.value;
  const yesterday = addToDate(today, -1, 'day');
  const isOther = date !== today && date !== yesterday;
  const otherDateLabel = date ? formatRelativeDay(date, today) : 'No date';
  const choices = [
    { label: 'Today', isSelected: date === today, onPress: () => field.onChange(today) },
    {
      label: 'Yesterday',
      isSelected: date === yesterday,
      onPress: () => field.onChange(yesterday),
    },
    {
      label: isOther ? otherDateLabel : 'Other',
      icon: 'calendar-outline',
      isSelected: isOther,
      onPress: () => setIsPicking(true),
    },
  ];

  function handleSelect(selectedDate) {
    field.onChange(selectedDate);
    setIsPicking(false);
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">Purchased</AppText>
      <View role="radiogroup" aria-label="Purchase date" style={styles.choices}>
        {choices.map(({ isSelected, ...choice }, index) => (
          <Button
            key={index}
            role="radio"
            aria-checked={isSelected}
            size="small"
            variant={isSelected ? 'primary' : 'tinted'}
            style={styles.choice}
            {...choice}
          />
        ))}
      </View>
      {isPicking && (
        <CalendarSheet
          selectedDate={date}
          today={today}
          onSelect={handleSelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  choice: { flexGrow: 1, paddingHorizontal: 10 },
});
