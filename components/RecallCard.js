import { getHazardLabel } from '../domain/hazardLabel';
import { getRecallTitle } from '../domain/recallTitle';
import { findWordRanges } from '../domain/searchWords';
import { useTheme } from '../hooks/useTheme';
import { formatCount } from '../utils/format';
import { truncateText } from '../utils/text';
import AppText from './AppText';
import Card from './Card';
import HighlightedText from './HighlightedText';
import RecallTags from './RecallTags';

const REASON_PREVIEW_LENGTH = 90;

/** `searchWords` are highlighted. `otherProductCount` counts the event's other reports. */
export default function RecallCard({ recall, searchWords = [], otherProductCount = 0, onPress }) {
  const { colors } = useTheme();
  const hazardLabel = getHazardLabel(recall.reason);
  const hazard =
    hazardLabel ?? truncateText(recall.reason.replace(/\.$/, ''), REASON_PREVIEW_LENGTH);
  const highlightWords = (text) => ({ text, ranges: findWordRanges(text, searchWords) });
  return (
    <Card variant="listItem" onPress={() => onPress(recall)}>
      <RecallTags recall={recall} />
      <HighlightedText variant="strong" {...highlightWords(getRecallTitle(recall))} />
      <AppText variant="caption">
        <HighlightedText
          variant={hazardLabel ? 'label' : 'caption'}
          color={colors.body}
          {...highlightWords(hazard)}
        />
        {hazard && recall.recallingFirm ? ' · ' : ''}
        <HighlightedText variant="caption" {...highlightWords(recall.recallingFirm)} />
      </AppText>
      {otherProductCount > 0 && (
        <AppText variant="label" color={colors.link}>
          {`+ ${formatCount(otherProductCount, 'more product')} in this recall`}
        </AppText>
      )}
    </Card>
  );
}
