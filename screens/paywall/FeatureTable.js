import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { FREE_SCANS_PER_DAY } from '../../constants/limits';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';

// A cell is a text, or whether the tier includes the feature.
const FEATURES = [
  { name: 'Barcode scans', free: `${FREE_SCANS_PER_DAY} a day`, pro: 'No limit' },
  { name: 'Product photos', free: false, pro: true },
  { name: 'Search and pantry', free: true, pro: true },
];

const describeCell = (cell) => ({ true: 'included', false: 'not included' })[cell] ?? cell;

function FeatureCell({ cell, isPro }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const includedIcon = isPro ? 'checkmark-circle' : 'checkmark';
  return (
    <View style={styles.cell}>
      {typeof cell === 'string' ? (
        <AppText variant={isPro ? 'label' : 'caption'} isCentered>
          {cell}
        </AppText>
      ) : (
        <Icon
          name={cell ? includedIcon : 'remove'}
          color={isPro ? colors.link : colors.secondary}
        />
      )}
    </View>
  );
}

export default function FeatureTable() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card variant="rows">
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        <AppText variant="overline" isCentered style={styles.cell}>
          Free
        </AppText>
        <AppText variant="overline" color={colors.link} isCentered style={styles.cell}>
          Pro
        </AppText>
      </View>
      {FEATURES.map(({ name, free, pro }) => (
        <View
          key={name}
          accessible
          aria-label={`${name}. Free: ${describeCell(free)}. Pro: ${describeCell(pro)}.`}
          style={[styles.row, styles.divided]}
        >
          <AppText variant="medium" style={styles.name}>
            {name}
          </AppText>
          <FeatureCell cell={free} />
          <FeatureCell cell={pro} isPro />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 11 },
  divided: { borderTopWidth: 1, borderTopColor: colors.cardBorder },
  name: { flex: 2 },
  cell: { flex: 1, alignItems: 'center' },
}));
