import { getHazardLabel } from '../domain/hazardLabel';
import { getRecallTitle } from '../domain/recallTitle';
import { findWordRanges } from '../domain/searchWords';
import { useTheme } from '../hooks/useTheme';
import { createExcerpt } from '../utils/excerpts';
import { formatCount } from '../utils/format';
import { truncateText } from '../utils/text';
import AppText from './AppText';
import Card from './Card';
import HighlightedText from './HighlightedText';
import RecallTags from './RecallTags';

const REASON_PREVIEW_LENGTH = 90;

/** Returns the report's text around a searched word that `shownText` lacks, or null. */
function findHiddenMatch(recall, shownText, searchWords) {
  const hiddenWords = searchWords.filter((word) => findWordRanges(shownText, [word]).length === 0);
  if (hiddenWords.length === 0) return null;
  const text = `${recall.productDescription} ${recall.reason}`;
  const [range] = findWordRanges(text, hiddenWords);
  return range ? createExcerpt(text, range).text : null;
}

/** `searchWords` are highlighted. `otherProductCount` counts the event's other reports. */
export default function RecallCard({ recall, searchWords = [], otherProductCount = 0, onPress }) {
  const { colors } = useTheme();
  const hazardLabel = getHazardLabel(recall.reason);
  const hazard =
    hazardLabel ?? truncateText(recall.reason.replace(/\.$/, ''), REASON_PREVIEW_LENGTH);
  const highlightWords = (text) => ({ text, ranges: findWordRanges(text, searchWords) });
  const title = getRecallTitle(recall);
  const excerpt = findHiddenMatch(
    recall,
    `${title} ${hazard} ${recall.recallingFirm}`,
    searchWords,
  );
  return (
    <Card variant="listItem" onPress={() => onPress(recall)}>
      <RecallTags recall={recall} />
      <HighlightedText variant="strong" {...highlightWords(title)} />
      <AppText variant="caption">
        <HighlightedText
          variant={hazardLabel ? 'label' : 'caption'}
          color={colors.body}
          {...highlightWords(hazard)}
        />
        {hazard && recall.recallingFirm ? ' · ' : ''}
        <HighlightedText variant="caption" {...highlightWords(recall.recallingFirm)} />
      </AppText>
      {excerpt && <HighlightedText variant="caption" {...highlightWords(excerpt)} />}
      {otherProductCount > 0 && (
        <AppText variant="label" color={colors.link}>
          {`+ ${formatCount(otherProductCount, 'more product')} in this recall`}
        </AppText>
      )}
    </Card>
  );
}
