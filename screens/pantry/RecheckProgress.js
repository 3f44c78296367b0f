import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { RADII } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { selectRecheckProgress } from '../../store/selectors/session';
import { cancelRecheckAll } from '../../store/thunks/recheckAll';

export default function RecheckProgress() {
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const progress = useSelector(selectRecheckProgress);
  if (!progress) return null;

  const { checkedCount, totalCount } = progress;
  const label = `Rechecking: ${checkedCount} of ${totalCount} done`;
  return (
    <View style={styles.row}>
      <View accessible role="progressbar" aria-label={label} style={styles.progress}>
        <AppText variant="label" color={colors.onDark}>
          {label}
        </AppText>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * checkedCount) / totalCount}%` }]} />
        </View>
      </View>
      <Button
        size="small"
        variant="light"
        label="Cancel"
        onPress={() => dispatch(cancelRecheckAll())}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  progress: { flex: 1, gap: 6 },
  track: { borderRadius: RADII.pill, backgroundColor: colors.headerControl },
  fill: { minWidth: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
