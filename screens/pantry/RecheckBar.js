import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import {
  selectNextRecheckTime,
  selectNow,
  selectRecheckProgress,
  selectSettings,
  selectToday,
} from '../../store/selectors/session';
import { recheckAll } from '../../store/thunks/recheckAll';
import { formatAge, formatDayAndTime } from '../../utils/format';

export default function RecheckBar() {
  const dispatch = useDispatch();
  const { lastRecheckAllAt } = useSelector(selectSettings);
  const nextRecheckTime = useSelector(selectNextRecheckTime);
  const isRunning = useSelector(selectRecheckProgress) !== null;
  const now = useSelector(selectNow);
  const today = useSelector(selectToday);

  function describeAvailability() {
    if (nextRecheckTime) return `Available again ${formatDayAndTime(nextRecheckTime, today)}`;
    if (lastRecheckAllAt) return `Last rechecked ${formatAge(lastRecheckAllAt, now)}`;
    return 'Rechecking is free';
  }

  return (
    <View style={styles.bar}>
      <AppText variant="caption" style={styles.availability}>
        {describeAvailability()}
      </AppText>
      <Button
        size="small"
        variant="tinted"
        icon="refresh"
        label="Recheck all"
        isBusy={isRunning}
        disabled={nextRecheckTime !== null}
        onPress={() => dispatch(recheckAll())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  availability: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
