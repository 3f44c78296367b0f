import AppText from '../../components/AppText';
import CardList from '../../components/CardList';
import Notice from '../../components/Notice';
import RecallCard from '../../components/RecallCard';
import Skeleton from '../../components/Skeleton';
import { getRecallNumber } from '../../domain/recall';
import { parseSearchWords } from '../../domain/searchWords';

function ListEnd({ search: { results, hasNextPage, loadNextPage } }) {
  if (results.recalls.length === 0) return <Skeleton label="Searching" cardCount={5} />;
  if (results.nextPageStatus === 'failed') {
    return (
      <Notice
        tone="amber"
        title="Couldn’t load more reports"
        action={{ label: 'Try again', icon: 'refresh', onPress: loadNextPage }}
      />
    );
  }
  if (hasNextPage) return <Skeleton label="Loading more reports" />;
  return (
    <AppText variant="caption" isCentered>
      That’s every report that matches.
    </AppText>
  );
}

export default function SearchResults({ search, onOpenRecall }) {
  const { status, results, loadNextPage } = search;
  const searchWords = parseSearchWords(results.text);
  return (
    <CardList
      // A new search starts at the top.
      key={results.text}
      testID="search-results"
      data={results.recalls}
      keyExtractor={getRecallNumber}
      renderCard={(recall) => (
        <RecallCard recall={recall} searchWords={searchWords} onPress={onOpenRecall} />
      )}
      header={
        <AppText variant="overline">{status === 'loading' ? 'Searching…' : 'Newest first'}</AppText>
      }
      footer={<ListEnd search={search} />}
      onEndReached={results.nextPageStatus ? undefined : loadNextPage}
      onEndReachedThreshold={1}
    />
  );
}
