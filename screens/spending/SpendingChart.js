import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import { FONT_FAMILIES } from '../../constants/theme';
import { listAxisTicks } from '../../domain/spending';
import { useTheme } from '../../hooks/useTheme';
import { formatAxisAmount, formatCents, formatMonthDay, formatWeekRange } from '../../utils/format';

const HEIGHT = 190;
const PLOT = { left: 40, top: 8, bottom: HEIGHT - 24 };
const BAR_WIDTH_SHARE = 0.7;
const MIN_BAR_HEIGHT = 3;
const WEEKS_PER_LABEL = 3;
const LABEL_FONT_SIZE = 12;

export default function SpendingChart({ weeks, selectedIndex, onSelect }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const lastIndex = weeks.length - 1;
  const ticks = listAxisTicks(Math.max(...weeks.map((week) => week.totalCents)));
  const columnWidth = Math.max(0, width - PLOT.left) / weeks.length;
  const barWidth = columnWidth * BAR_WIDTH_SHARE;
  const getHeight = (cents) => ((PLOT.bottom - PLOT.top) * cents) / ticks[ticks.length - 1];
  const labelProps = {
    fontFamily: FONT_FAMILIES.regular,
    fontSize: LABEL_FONT_SIZE,
    fill: colors.secondary,
  };

  function renderTick(cents) {
    const y = PLOT.bottom - getHeight(cents);
    return (
      <G key={cents}>
        <Line x1={PLOT.left} x2={width} y1={y} y2={y} stroke={colors.cardBorder} />
        <SvgText x={0} y={y + LABEL_FONT_SIZE / 3} {...labelProps}>
          {formatAxisAmount(cents)}
        </SvgText>
      </G>
    );
  }

  function renderBar({ weekStart, totalCents }, index) {
    const center = PLOT.left + (index + 0.5) * columnWidth;
    const height = Math.max(MIN_BAR_HEIGHT, getHeight(totalCents));
    const isLast = index === lastIndex;
    return (
      <G key={weekStart}>
        <Rect
          x={center - barWidth / 2}
          y={PLOT.bottom - height}
          width={barWidth}
          height={height}
          rx={Math.min(5, height / 2)}
          fill={index === selectedIndex ? colors.link : colors.chartBar}
        />
        {(lastIndex - index) % WEEKS_PER_LABEL === 0 && (
          <SvgText
            x={isLast ? width : center}
            y={HEIGHT - 4}
            textAnchor={isLast ? 'end' : 'middle'}
            {...labelProps}
          >
            {formatMonthDay(weekStart)}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <>
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT} aria-hidden>
          {ticks.map(renderTick)}
          {weeks.map(renderBar)}
        </Svg>
        <View style={styles.columns}>
          {weeks.map(({ weekStart, totalCents }, index) => (
            <Touchable
              key={weekStart}
              aria-label={`Week of ${formatWeekRange(weekStart)}, ${formatCents(totalCents)}`}
              aria-selected={index === selectedIndex}
              onPress={() => onSelect(index)}
              style={styles.column}
            />
          ))}
        </View>
      </View>
      {/* Twelve columns cannot each be 44 points wide, so these buttons also select a week. */}
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-back"
          label="Previous week"
          variant="action"
          disabled={selectedIndex === 0}
          onPress={() => onSelect(selectedIndex - 1)}
        />
        <AppText variant="label" isCentered aria-live="polite" style={styles.column}>
          {formatWeekRange(weeks[selectedIndex].weekStart)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next week"
          variant="action"
          disabled={selectedIndex === lastIndex}
          onPress={() => onSelect(selectedIndex + 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: PLOT.left,
    flexDirection: 'row',
  },
  column: { flex: 1, minWidth: 0 },
  stepper: { flexDirection: 'row', alignItems: 'center', marginVertical: -8 },
});
