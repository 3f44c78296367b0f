import { useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinDetails } from '../../utils/format';
import DevMenu from './DevMenu';

export default function DevBar({ state }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const paddingBottom = Math.max(6, useSafeAreaInsets().bottom);
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsMenuOpen(true)}
        style={[styles.bar, { paddingBottom }]}
      >
        <Text numberOfLines={1} style={styles.label}>
          {joinDetails('Dev menu', state.services.sourceName, state.fault)}
        </Text>
      </Pressable>
      {isMenuOpen && <DevMenu state={state} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 44,
    padding: 6,
    backgroundColor: '#4C1D95',
  },
  label: { color: '#FFFFFF', fontSize: 12, fontWeight: '700' },
});
