import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';

/** `isWarm` is for a page without a dark header, whose status bar follows the theme. */
export default function Screen({ isWarm = false, children }) {
  const { colors } = useTheme();
  return (
    // Android's edge-to-edge window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: isWarm ? colors.warmPage : colors.page }]}
    >
      <StatusBar style={isWarm ? 'auto' : 'light'} />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
