import { View } from 'react-native';
import AppText from '../../components/AppText';
import { RADII } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import {
  formatCents,
  formatCount,
  formatWeekRange,
  formatWholeDollars,
  joinDetails,
} from '../../utils/format';

export default function WeekSummary({ week, isCurrent, averageCents }) {
  const styles = useStyles();
  const { text } = useTheme().tints.teal;
  return (
    <View style={styles.row}>
      <View style={styles.total}>
        <AppText variant="overline">
          {joinDetails(isCurrent && 'This week', formatWeekRange(week.weekStart))}
        </AppText>
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatCents(week.totalCents)}
        </AppText>
        <AppText variant="caption">
          {joinDetails(
            formatCount(week.items.length, 'purchase'),
            week.unpricedCount > 0 && `${week.unpricedCount} unpriced`,
          )}
        </AppText>
      </View>
      <View accessible style={styles.average}>
        <AppText variant="heading" color={text}>
          {formatWholeDollars(averageCents)}
        </AppText>
        <AppText variant="caption" color={text}>
          Weekly average
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 8 },
  total: { flexGrow: 1, flexShrink: 1, gap: 1 },
  average: {
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADII.control,
    backgroundColor: tints.teal.fill,
  },
}));
