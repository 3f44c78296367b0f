import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { selectSpendingWeeks } from '../../store/selectors/pantry';
import { formatCents, joinDetails } from '../../utils/format';

const PREVIEW_WEEK_COUNT = 6;
const MIN_BAR_HEIGHT = 5;
const MAX_BAR_HEIGHT = 36;

export default function SpendingSummary({ onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const weeks = useSelector(selectSpendingWeeks).slice(-PREVIEW_WEEK_COUNT);
  const currentWeek = weeks[weeks.length - 1];
  const maxCents = Math.max(1, ...weeks.map((week) => week.totalCents));
  const getBarHeight = (week) =>
    Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * week.totalCents) / maxCents);

  return (
    <Touchable accessibilityHint="Opens Spending" onPress={onPress} style={styles.row}>
      <View style={styles.total}>
        <AppText variant="caption" color={colors.onDarkMuted}>
          {joinDetails(
            'Spent this week',
            currentWeek.unpricedCount > 0 && `${currentWeek.unpricedCount} unpriced`,
          )}
        </AppText>
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit color={colors.onDark}>
          {formatCents(currentWeek.totalCents)}
        </AppText>
      </View>
      <View style={styles.bars}>
        {weeks.map((week) => (
          <View
            key={week.weekStart}
            style={[
              styles.bar,
              week === currentWeek && styles.currentBar,
              { height: getBarHeight(week) },
            ]}
          />
        ))}
        <Icon name="chevron-forward" color={colors.onDark} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  total: { flexGrow: 1, flexShrink: 1 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  bar: { width: 9, borderRadius: 3, backgroundColor: colors.onDarkOverlay },
  currentBar: { backgroundColor: colors.accent },
}));
