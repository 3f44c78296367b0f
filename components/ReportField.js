import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import CollapsibleText from './CollapsibleText';

const MAX_INLINE_LENGTH = 28;

/** A labelled value of a report: beside its label when short, and below it when long. */
export default function ReportField({ label, value, ranges }) {
  const text = value || 'Not stated';
  const isInline = text.length <= MAX_INLINE_LENGTH;
  return (
    <View style={isInline ? styles.inline : styles.stacked}>
      <AppText variant="caption">{label}</AppText>
      <CollapsibleText
        name={label}
        text={text}
        ranges={ranges}
        variant={isInline ? 'medium' : 'body'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  stacked: { gap: 2 },
});
