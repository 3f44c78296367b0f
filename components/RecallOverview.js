import { getHazardLabel, mentionsUndeclaredAllergen } from '../domain/hazardLabel';
import { getRecallClass, isOpenRecall } from '../domain/recall';
import { formatDate } from '../utils/format';
import AppText from './AppText';
import CollapsibleText from './CollapsibleText';
import Notice from './Notice';
import RecallTags from './RecallTags';

const MAX_HEADLINE_LENGTH = 120;

function describeClosure({ status, terminationDate }) {
  const closure = terminationDate ? `${status} on ${formatDate(terminationDate)}` : status;
  return `${closure}. A package from the recalled lots is still affected.`;
}

/** A recall's tags, official reason, class explanation and closure note. */
export default function RecallOverview({ recall }) {
  const { severity, explanation } = getRecallClass(recall);
  const needsAllergenLine =
    recall.classification !== 'Class I' && mentionsUndeclaredAllergen(recall.reason);
  const isReasonLong = recall.reason.length > MAX_HEADLINE_LENGTH;
  const headline = isReasonLong && getHazardLabel(recall.reason);
  return (
    <>
      <RecallTags recall={recall} datePrefix="Reported " />
      {headline && <AppText variant="heading">{headline}</AppText>}
      <CollapsibleText
        name="reason"
        text={recall.reason || 'The report gives no reason.'}
        variant={isReasonLong ? 'body' : 'heading'}
      />
      <AppText variant="caption">
        <AppText variant="label">{severity}</AppText> {explanation}
        {needsAllergenLine &&
          ' An undeclared allergen can still be serious for someone with that allergy.'}
      </AppText>
      {!isOpenRecall(recall) && (
        <Notice
          tone="grey"
          icon="archive"
          title="Recall closed"
          message={describeClosure(recall)}
        />
      )}
    </>
  );
}
