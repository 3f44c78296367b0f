import { View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { RADII } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';

const FILTER_LABELS = { all: 'All', recalled: 'Recalled', thisWeek: 'Purchased this week' };

export default function FilterTabs({ filter, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Filter" style={styles.track}>
      {Object.entries(FILTER_LABELS).map(([name, label]) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === filter}
          onPress={() => onChange(name)}
          style={[styles.tab, name === filter && styles.selectedTab]}
        >
          <AppText variant="label" color={name === filter ? colors.onLightControl : colors.onDark}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADII.button,
    backgroundColor: colors.headerControl,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: RADII.button - 3,
  },
  selectedTab: { backgroundColor: colors.lightControl },
}));
