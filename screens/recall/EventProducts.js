import { useSelector } from 'react-redux';
import RowList from '../../components/RowList';
import SectionHeading from '../../components/SectionHeading';
import { getRecallNumber } from '../../domain/recall';
import { getRecallTitle } from '../../domain/recallTitle';
import { selectSnapshot } from '../../store/selectors/snapshot';

const INITIAL_ROW_COUNT = 5;

/** The other reports of the same recall event that the snapshot holds. */
export default function EventProducts({ recall, onOpenRecall }) {
  const snapshot = useSelector(selectSnapshot);
  const otherRecalls = (snapshot?.recalls ?? []).filter(
    ({ eventId, recallNumber }) =>
      eventId && eventId === recall.eventId && recallNumber !== recall.recallNumber,
  );
  if (otherRecalls.length === 0) return null;

  return (
    <>
      <SectionHeading title="Also in this recall" />
      <RowList
        values={otherRecalls}
        getKey={getRecallNumber}
        getRowProps={(otherRecall) => ({
          title: getRecallTitle(otherRecall),
          onPress: () => onOpenRecall(otherRecall),
        })}
        initialRowCount={INITIAL_ROW_COUNT}
      />
    </>
  );
}
