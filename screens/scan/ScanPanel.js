import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import LinkButton from '../../components/LinkButton';
import { FREE_SCANS_PER_DAY } from '../../constants/limits';
import { RADII } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { formatCount } from '../../utils/format';

/** `scansLeft` is Infinity for Pro. */
export default function ScanPanel({ scansLeft, onUpgrade, onTypeCode, onOpenRecentScans }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.panel}>
      {scansLeft === Infinity ? (
        <View style={styles.proRow}>
          <Icon name="star" size={15} color={colors.flag} />
          <AppText variant="strong" color={colors.onDark} style={styles.quota}>
            Unlimited scans with Pro
          </AppText>
        </View>
      ) : (
        <View style={styles.row}>
          <View style={styles.quota}>
            <AppText variant="strong" color={colors.onDark}>
              {`${formatCount(scansLeft, 'free scan')} left today`}
            </AppText>
            <View style={styles.meter}>
              {Array.from({ length: FREE_SCANS_PER_DAY }, (_, index) => (
                <View
                  key={index}
                  style={[styles.segment, index < scansLeft && styles.fullSegment]}
                />
              ))}
            </View>
          </View>
          <LinkButton label="Go unlimited" color={colors.accent} onPress={onUpgrade} />
        </View>
      )}
      <View style={styles.row}>
        <Button
          size="medium"
          variant="light"
          icon="keypad"
          label="Type code"
          onPress={onTypeCode}
          style={styles.button}
        />
        <Button
          size="medium"
          variant="dark"
          icon="time-outline"
          label="Recent scans"
          onPress={onOpenRecentScans}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { gap: 12, padding: 12, borderRadius: RADII.card, backgroundColor: colors.cameraPanel },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  proRow: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 2 },
  quota: { flexGrow: 1, flexShrink: 1, gap: 6 },
  meter: { flexDirection: 'row', gap: 4 },
  segment: {
    width: 26,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.cameraControl,
  },
  fullSegment: { backgroundColor: colors.accent },
  button: { flexGrow: 1, paddingHorizontal: 8 },
}));
