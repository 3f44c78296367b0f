import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import RecallCard from '../../components/RecallCard';
import ScrollPage from '../../components/ScrollPage';
import SectionHeading from '../../components/SectionHeading';
import Skeleton from '../../components/Skeleton';
import { SNAPSHOT_MONTHS } from '../../constants/limits';
import { useServices } from '../../hooks/useServices';
import {
  selectIsSnapshotRefreshing,
  selectLatestRecallEvents,
  selectSnapshot,
} from '../../store/selectors/snapshot';
import { formatDate } from '../../utils/format';

export default function LatestRecalls({ onOpenRecall }) {
  const { sourceName } = useServices();
  const snapshot = useSelector(selectSnapshot);
  const events = useSelector(selectLatestRecallEvents);
  const isRefreshing = useSelector(selectIsSnapshotRefreshing);

  if (!snapshot) {
    return (
      <ScrollPage>
        {isRefreshing ? (
          <Skeleton label="Loading the latest recalls" cardCount={5} />
        ) : (
          <EmptyState
            icon="search"
            title="Search by name"
            message="Many reports list no barcode. Look up a product, a company or a hazard such as Listeria."
          />
        )}
      </ScrollPage>
    );
  }
  return (
    <CardList
      data={events}
      keyExtractor={([recall]) => recall.recallNumber}
      renderCard={([recall, ...otherRecalls]) => (
        <RecallCard
          recall={recall}
          otherProductCount={otherRecalls.length}
          onPress={onOpenRecall}
        />
      )}
      header={
        <SectionHeading
          title="Latest recalls"
          caption={`${sourceName}, updated ${formatDate(snapshot.dataDate)}`}
        />
      }
      footer={
        <AppText variant="caption" isCentered>
          {`That’s every ongoing recall and the last ${SNAPSHOT_MONTHS} months. Search for older ones.`}
        </AppText>
      }
    />
  );
}
