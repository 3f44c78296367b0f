import AppText from '../../components/AppText';
import Card from '../../components/Card';
import LinkButton from '../../components/LinkButton';
import LotPanel from '../../components/LotPanel';
import MissingReportNotice from '../../components/MissingReportNotice';
import RecallOverview from '../../components/RecallOverview';
import ReportField from '../../components/ReportField';
import { findBarcodeRanges } from '../../domain/recallMatch';
import { getRecallTitle } from '../../domain/recallTitle';

function MatchedRecallCard({ recall, gtin, shownName, onOpenRecall }) {
  const title = getRecallTitle(recall);
  return (
    <Card>
      <RecallOverview recall={recall} />
      <LotPanel codeInfo={recall.codeInfo} ranges={findBarcodeRanges(recall.codeInfo, gtin)} />
      {title !== shownName && <ReportField label="Product" value={title} />}
      <ReportField label="Recalled by" value={recall.recallingFirm} />
      <ReportField label="Distributed in" value={recall.distribution} />
      <LinkButton label="Full report" onPress={() => onOpenRecall(recall)} />
    </Card>
  );
}

/** The advice follows the most urgent recall, so that a long list does not bury it. */
export default function MatchedRecalls({ recalls, ...cardProps }) {
  const [firstCard, ...otherCards] = recalls.map((recall) => (
    <MatchedRecallCard key={recall.recallNumber} recall={recall} {...cardProps} />
  ));
  return (
    <>
      {firstCard ?? <MissingReportNotice />}
      <Card>
        <AppText role="heading" variant="heading">
          If your lot matches, or you can’t tell
        </AppText>
        <AppText>
          Don’t eat it. Return it to the store or throw it away. If someone ate it and feels unwell,
          call a doctor.
        </AppText>
      </Card>
      {otherCards}
    </>
  );
}
