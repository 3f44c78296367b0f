import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/** A line of a grouped list. With `onPress` it is a button that ends in a chevron or `trailing`. */
export default function Row({ icon, tone, title, detail, trailing, isFirst, ...containerProps }) {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  const chevron = containerProps.onPress && (
    <Icon name="chevron-forward" size={18} color={colors.secondary} />
  );
  return (
    <Container style={[styles.row, !isFirst && styles.divided]} {...containerProps}>
      {icon && <IconTile icon={icon} tone={tone} size={36} />}
      <View style={styles.text}>
        <AppText variant="strong" color={tone === 'red' ? tints.red.text : undefined}>
          {title}
        </AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </View>
      {trailing ?? chevron}
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  divided: { borderTopWidth: 1, borderTopColor: colors.cardBorder },
  text: { flex: 1, gap: 1 },
}));
