import { Text } from 'react-native';
import { createThemedStyles } from '../hooks/useTheme';
import { splitByRanges } from '../utils/text';
import AppText from './AppText';

/** `ranges` are the sorted `{ start, end }` offsets of `text` to highlight. */
export default function HighlightedText({ text, ranges, ...textProps }) {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {splitByRanges(text, ranges).map((segment, index) =>
        segment.isHighlighted ? (
          <Text key={index} testID="highlight" style={styles.highlight}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlight: { backgroundColor: colors.highlight, color: colors.heading },
}));
