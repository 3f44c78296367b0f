import { View } from 'react-native';
import { RADII } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import CollapsibleText from './CollapsibleText';

/** A report's lots and dates, with the scanned barcode at `ranges`. */
export default function LotPanel({ codeInfo, ranges }) {
  const styles = useStyles();
  const { text } = useTheme().tints.amber;
  return (
    <View style={styles.panel}>
      <AppText variant="overline" color={text}>
        Compare with your package
      </AppText>
      <CollapsibleText
        name="codes and lots"
        variant="medium"
        text={codeInfo || 'The report lists no lots, so treat every package as affected.'}
        ranges={ranges}
        linkColor={text}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  panel: { gap: 4, padding: 14, borderRadius: RADII.listCard, backgroundColor: tints.amber.fill },
}));
