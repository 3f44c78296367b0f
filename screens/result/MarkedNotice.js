import { useSelector } from 'react-redux';
import Notice from '../../components/Notice';
import { getRecallTitle } from '../../domain/recallTitle';
import { lookUpRecalls } from '../../domain/recallReferences';
import { selectPurchases } from '../../store/selectors/pantry';
import { selectStoredRecalls } from '../../store/selectors/results';

/** A green barcode can still be a product that the user marked, from a report with no barcode. */
export default function MarkedNotice({ gtin, onOpenRecall }) {
  const purchases = useSelector((state) => selectPurchases(state, gtin));
  const storedRecalls = useSelector(selectStoredRecalls);
  const markedNumbers = purchases.flatMap((item) => item.manualRecallNumbers);
  const [recall] = lookUpRecalls(markedNumbers, storedRecalls);
  if (!recall) return null;
  return (
    <Notice
      tone="red"
      title="You marked this product as affected"
      message={getRecallTitle(recall)}
      onPress={() => onOpenRecall(recall)}
    />
  );
}
