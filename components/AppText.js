import { Text } from 'react-native';
import { FONT_FAMILIES } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

/** `variant` names a text style below. `color` replaces its colour. */
export default function AppText({ variant = 'body', color, isCentered, style, ...textProps }) {
  const styles = useStyles();
  return (
    <Text
      style={[styles[variant], color && { color }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const { regular, semiBold, extraBold } = FONT_FAMILIES;
  const createTextStyle = (fontFamily, fontSize, lineHeight, color) => ({
    fontFamily,
    fontSize,
    lineHeight,
    color,
  });
  return {
    display: createTextStyle(extraBold, 30, 35, colors.heading),
    title: createTextStyle(extraBold, 22, 27, colors.heading),
    heading: createTextStyle(extraBold, 17, 23, colors.heading),
    strong: createTextStyle(extraBold, 15, 20, colors.heading),
    medium: createTextStyle(semiBold, 15, 21, colors.heading),
    body: createTextStyle(regular, 15, 21, colors.body),
    label: createTextStyle(extraBold, 13, 18, colors.heading),
    caption: createTextStyle(regular, 13, 18, colors.secondary),
    tag: createTextStyle(extraBold, 12, 16, colors.secondary),
    overline: {
      ...createTextStyle(extraBold, 12, 16, colors.secondary),
      letterSpacing: 0.6,
      textTransform: 'uppercase',
    },
    centered: { textAlign: 'center' },
  };
});
