import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, PAGE_PADDING } from '../constants/theme';

// A card that moves to the top must appear there, not push the list down.
const NO_SCROLL_ANCHOR = { disabled: true };

/** A virtualized list of cards. `banner` spans the width; `header` and `footer` are inset. */
export default function CardList({
  banner,
  header,
  footer,
  renderCard,
  bottomInset = 0,
  ...listProps
}) {
  return (
    <FlashList
      renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
      ListHeaderComponent={
        <>
          {banner}
          <View style={styles.header}>{header}</View>
        </>
      }
      ListFooterComponent={
        <View style={[styles.footer, { paddingBottom: PAGE_PADDING + bottomInset }]}>{footer}</View>
      }
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: PAGE_PADDING, paddingTop: PAGE_PADDING, paddingBottom: 10, gap: 10 },
  cell: { paddingHorizontal: PAGE_PADDING, paddingBottom: 10 },
  footer: { paddingHorizontal: PAGE_PADDING, gap: CARD_GAP },
});
