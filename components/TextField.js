import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { FONT_FAMILIES, RADII } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import AppText from './AppText';

/** A labelled input with its `error` below. `leading` and `trailing` sit inside its border. */
export default function TextField({
  label,
  isLabelHidden = false,
  error,
  leading,
  trailing,
  style,
  inputStyle,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error && (
        <AppText variant="caption" color={tints.red.text}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.input,
    borderColor: colors.inputBorder,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  focusedBox: { borderColor: colors.link, boxShadow: `inset 0 0 0 1px ${colors.link}` },
  invalidBox: { borderColor: tints.red.text, boxShadow: `inset 0 0 0 1px ${tints.red.text}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: 10,
    color: colors.heading,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
}));
