import Notice from '../../components/Notice';
import RecallCard from '../../components/RecallCard';
import SectionHeading from '../../components/SectionHeading';
import Skeleton from '../../components/Skeleton';
import { SIMILAR_RECALL_MONTHS } from '../../constants/limits';
import { useSimilarSearch } from './useSimilarSearch';

/** The search's state, shown above the stored similar recalls. */
function SearchState({ status, hasRecalls, onAddName, onRetry }) {
  if (status === 'unnamed') {
    return (
      <Notice
        tone="teal"
        icon="create"
        title="No name yet"
        message="Add a name to find recalls that list no barcode. It doesn’t use a scan."
        onPress={onAddName}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Notice
        tone="amber"
        title="The name search failed"
        action={{ label: 'Search again', icon: 'refresh', onPress: onRetry }}
      />
    );
  }
  if (hasRecalls) return null;
  if (status === 'offline') {
    return (
      <Notice tone="grey" icon="cloud-offline" message="The name search needs a connection." />
    );
  }
  if (status === 'loading') return <Skeleton label="Searching by name" />;
  return (
    <Notice
      tone="grey"
      icon="search"
      title="None found"
      message={`No report from the last ${SIMILAR_RECALL_MONTHS} months matches this name.`}
    />
  );
}

export default function SimilarRecalls({ gtin, product, result, onAddName, onOpenRecall }) {
  const { similarRecalls, isOffline } = result;
  const hasName = Boolean(product?.name);
  const [searchStatus, retry] = useSimilarSearch({
    gtin,
    product,
    isEnabled: hasName && !isOffline,
  });
  const namedStatus = isOffline ? 'offline' : searchStatus;
  return (
    <>
      <SectionHeading
        title="Similar recalls by name"
        caption="For information only. They match the name, not the barcode."
      />
      <SearchState
        status={hasName ? namedStatus : 'unnamed'}
        hasRecalls={similarRecalls.length > 0}
        onAddName={onAddName}
        onRetry={retry}
      />
      {similarRecalls.map((recall) => (
        <RecallCard key={recall.recallNumber} recall={recall} onPress={onOpenRecall} />
      ))}
    </>
  );
}
