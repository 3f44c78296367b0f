import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import MissingReportNotice from '../../components/MissingReportNotice';
import Notice from '../../components/Notice';
import RecallCard from '../../components/RecallCard';
import SectionHeading from '../../components/SectionHeading';
import { createPantryEntry } from '../../domain/pantry';
import { lookUpRecalls } from '../../domain/recallReferences';
import { isStale } from '../../domain/verdict';
import { useBarcodeCheck } from '../../hooks/useBarcodeCheck';
import {
  selectHistory,
  selectKnownRecalls,
  selectStoredRecalls,
} from '../../store/selectors/results';
import { selectNow } from '../../store/selectors/session';
import { acknowledgeRecalls, removeRecallMark } from '../../store/thunks/items';
import { formatAge } from '../../utils/format';

function getStatusNotice({ item, status, checkedAt }, hasKnownRecall, now) {
  if (status === 'red' || hasKnownRecall) {
    return {
      tone: 'red',
      title: 'Recalled',
      message: 'Open the report and compare the lot. If it matches, don’t eat it.',
    };
  }
  if (status === 'green') {
    return {
      tone: 'green',
      title: 'No recall found',
      message: `Checked ${formatAge(checkedAt, now)}. ${isStale(checkedAt, now) ? 'This result is out of date.' : 'Reports can be late or list no barcode.'}`,
    };
  }
  const message = item.barcode
    ? 'This barcode hasn’t been checked yet.'
    : 'Without a barcode, Recheck all can only look for recalls with a similar name.';
  return { tone: 'grey', icon: 'help-circle', title: 'Unchecked', message };
}

/** A saved item's status and recalls. Showing them ends its new-recall notice. */
export default function ItemStatus({ item, barcode }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const checkBarcode = useBarcodeCheck();
  const history = useSelector((state) => selectHistory(state, item.barcode));
  const knownRecalls = useSelector((state) => selectKnownRecalls(state, item.barcode));
  const storedRecalls = useSelector(selectStoredRecalls);
  const now = useSelector(selectNow);
  const entry = createPantryEntry(item, history);
  const similarRecalls = lookUpRecalls(item.nameMatchRecallNumbers, storedRecalls);
  const isMarked = (recall) => item.manualRecallNumbers.includes(recall.recallNumber);
  const isReportMissing =
    entry.status === 'red' && knownRecalls.length + item.manualRecallNumbers.length === 0;

  useEffect(() => {
    if (entry.hasNewRecall) dispatch(acknowledgeRecalls(item.barcode));
  }, [dispatch, entry.hasNewRecall, item.barcode]);

  const renderRecall = (recall) => (
    <RecallCard
      key={recall.recallNumber}
      recall={recall}
      onPress={() => navigation.navigate('RecallDetail', { recall, gtin: item.barcode })}
    />
  );
  const renderMark = (recallNumber) => [
    storedRecalls[recallNumber] && renderRecall(storedRecalls[recallNumber]),
    <Button
      key={`remove-${recallNumber}`}
      size="medium"
      variant="tintedRed"
      icon="flag-outline"
      label="Remove my mark"
      onPress={() => dispatch(removeRecallMark(item.id, recallNumber))}
    />,
  ];

  return (
    <>
      <Notice
        {...getStatusNotice(entry, knownRecalls.length > 0, now)}
        action={
          barcode && {
            label: 'Check now',
            icon: 'refresh',
            onPress: () => checkBarcode(barcode, 'recheck'),
          }
        }
      />
      {isReportMissing && <MissingReportNotice />}
      {knownRecalls.filter((recall) => !isMarked(recall)).map(renderRecall)}
      {item.manualRecallNumbers.flatMap(renderMark)}
      {similarRecalls.length > 0 && (
        <SectionHeading
          title="Similar recalls"
          caption="For information only. They match this item’s name."
        />
      )}
      {similarRecalls.map(renderRecall)}
    </>
  );
}
