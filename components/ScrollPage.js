import { useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, PAGE_PADDING } from '../constants/theme';

// Leaves room for the focused field's label.
const FOCUSED_FIELD_OFFSET = 48;
const SCROLL_EVENT_INTERVAL_MS = 16;

/**
 * A scrolling column of cards under an optional `banner`. When the keyboard shrinks it, it scrolls
 * to the focused field. `isAtScreenBottom` keeps its end clear of the home bar.
 */
export default function ScrollPage({ banner, isAtScreenBottom, style, onScroll, children }) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  function handleLayout() {
    if (!Keyboard.isVisible()) return;
    // For a field outside this page the measurement fails, and the callback is not called.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FOCUSED_FIELD_OFFSET) }),
    );
  }

  const paddingBottom = PAGE_PADDING + (isAtScreenBottom ? insets.bottom : 0);
  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={handleLayout}
      onScroll={onScroll}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
    >
      <View ref={contentRef} collapsable={false} style={styles.fill}>
        {banner}
        <View style={[styles.fill, styles.column, { paddingBottom }, style]}>{children}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  column: { padding: PAGE_PADDING, gap: CARD_GAP },
});
