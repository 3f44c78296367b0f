import { useCalendar } from '@marceloterreiro/flash-calendar';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import { RADII } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { addToDate } from '../../utils/dates';
import { formatDate } from '../../utils/format';

/** The library supplies the month's grid; its own cells have no accessible role or name. */
export default function CalendarSheet({ selectedDate, today, onSelect, onClose }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [monthDate, setMonthDate] = useState(selectedDate ?? today);
  const { weeksList, weekDaysList, calendarRowMonth } = useCalendar({
    calendarMonthId: monthDate,
    calendarMaxDateId: today,
    calendarFirstDayOfWeek: 'monday',
  });
  const changeMonth = (step) => setMonthDate(addToDate(monthDate, step, 'month'));

  function renderDay({ id, displayLabel, isDifferentMonth, isDisabled }) {
    if (isDifferentMonth) return <View key={id} style={styles.cell} />;
    const isSelected = id === selectedDate;
    return (
      <Touchable
        key={id}
        aria-label={formatDate(id)}
        aria-selected={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(id)}
        style={[styles.cell, id === today && styles.today, isSelected && styles.selectedDay]}
      >
        <AppText
          variant={isDisabled ? 'body' : 'strong'}
          color={isSelected ? colors.onDark : undefined}
        >
          {displayLabel}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Sheet
      title="Purchase date"
      onClose={onClose}
      isFullWidth
      footer={
        <Button
          size="medium"
          variant="tinted"
          label="Clear the date"
          onPress={() => onSelect(null)}
        />
      }
    >
      <View>
        <View style={styles.row}>
          <IconButton
            icon="chevron-back"
            label="Previous month"
            variant="action"
            onPress={() => changeMonth(-1)}
          />
          <AppText variant="heading" isCentered aria-live="polite" style={styles.label}>
            {calendarRowMonth}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label="Next month"
            variant="action"
            disabled={monthDate.slice(0, 7) >= today.slice(0, 7)}
            onPress={() => changeMonth(1)}
          />
        </View>
        <View aria-hidden style={[styles.row, styles.weekdays]}>
          {weekDaysList.map((weekday, index) => (
            <AppText key={index} variant="tag" isCentered style={styles.label}>
              {weekday}
            </AppText>
          ))}
        </View>
        {weeksList.map((days) => (
          <View key={days[0].id} style={styles.row}>
            {days.map(renderDay)}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { marginVertical: 6 },
  label: { flex: 1 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
  today: { backgroundColor: tints.teal.fill },
  selectedDay: { backgroundColor: colors.action },
}));
