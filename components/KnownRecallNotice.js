import { getRecallTitle } from '../domain/recallTitle';
import Notice from './Notice';

/** Shows a recall that the phone knows for a barcode which could not be checked. */
export default function KnownRecallNotice({ recall, onOpenRecall }) {
  return (
    <Notice
      tone="red"
      title="A recall lists this barcode"
      message={getRecallTitle(recall)}
      onPress={() => onOpenRecall(recall)}
    />
  );
}
