import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import KnownRecallNotice from '../../components/KnownRecallNotice';

const EXPLANATIONS = {
  failed:
    'The recall service gave no usable answer, so we can’t say whether there is a new recall.',
  needsConnection:
    'This barcode hasn’t been checked before. You can add it to your pantry now and check it later.',
};

/** What a grey result says. A recall that the phone already knows comes first. */
export default function UncheckedDetails({ result: { outcome, recalls }, onRetry, onOpenRecall }) {
  return (
    <>
      {recalls.length > 0 && <KnownRecallNotice recall={recalls[0]} onOpenRecall={onOpenRecall} />}
      <Card>
        <AppText>{EXPLANATIONS[outcome]}</AppText>
        <Button size="medium" icon="refresh" label="Try again" onPress={onRetry} />
      </Card>
    </>
  );
}
