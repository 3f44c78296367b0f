import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createExcerpt, splitIntoParagraphs } from '../utils/excerpts';
import HighlightedText from './HighlightedText';
import LinkButton from './LinkButton';

const PREVIEW_LENGTH = 220;
// Not worth a button for less than this.
const MIN_HIDDEN_LENGTH = 60;
// iOS draws nothing for one very tall text view, and lays out short ones faster.
const PARAGRAPH_LENGTH = 1500;

/** The start of `text`, and the first highlight when that lies further on. */
function createPreview(text, ranges) {
  const [start] = splitIntoParagraphs(text.slice(0, 2 * PREVIEW_LENGTH), ranges, PREVIEW_LENGTH);
  const preview = [{ ...start, text: `${start.text}…` }];
  const isHighlightHidden = ranges.length > 0 && ranges[0].end > start.text.length;
  return isHighlightHidden ? [...preview, createExcerpt(text, ranges[0])] : preview;
}

/** Selectable report text. Only what is shown is laid out, so its length costs nothing at first. */
export default function CollapsibleText({ text, ranges = [], name, linkColor, ...textProps }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > PREVIEW_LENGTH + MIN_HIDDEN_LENGTH;
  const paragraphs =
    isLong && !isExpanded
      ? createPreview(text, ranges)
      : splitIntoParagraphs(text, ranges, PARAGRAPH_LENGTH);
  const toggleLabel = isExpanded ? 'Show less' : 'Show all';
  return (
    <View style={styles.container}>
      {paragraphs.map((paragraph, index) => (
        <HighlightedText key={index} selectable {...paragraph} {...textProps} />
      ))}
      {isLong && (
        <LinkButton
          label={toggleLabel}
          aria-label={`${toggleLabel}: ${name}`}
          aria-expanded={isExpanded}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          color={linkColor}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: 4 },
});
