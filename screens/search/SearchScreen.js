import { useState } from 'react';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { MIN_SEARCH_LENGTH } from '../../constants/limits';
import { parseBarcode } from '../../domain/barcode';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBarcodeCheck } from '../../hooks/useBarcodeCheck';
import { formatCount } from '../../utils/format';
import LatestRecalls from './LatestRecalls';
import SearchMessage from './SearchMessage';
import SearchResults from './SearchResults';
import { useRecallSearch } from './useRecallSearch';

const DEFAULT_SUBTITLE = 'By product, company or hazard';

function describeSearch({ status, results: { totalCount } }, text) {
  if (status === 'loading') return 'Searching…';
  if (status === 'loaded') {
    return `${formatCount(totalCount, 'report')} ${totalCount === 1 ? 'matches' : 'match'}`;
  }
  if (status === 'idle' && text) return `Type at least ${MIN_SEARCH_LENGTH} characters`;
  return DEFAULT_SUBTITLE;
}

export default function SearchScreen({ navigation, route }) {
  const [text, setText] = useState('');
  const [appliedParams, setAppliedParams] = useState(undefined);
  const search = useRecallSearch(text);
  const checkBarcode = useBarcodeCheck();
  const { status, results } = search;
  // A word search misses a barcode that a report prints in groups, so the real check is offered.
  const typedBarcode = /^[\d\s-]+$/.test(text) ? parseBarcode(text) : null;
  const summary =
    typedBarcode && results.totalCount === 0 ? DEFAULT_SUBTITLE : describeSearch(search, text);
  useAnnouncement(status === 'loaded' && summary);

  // Another screen can open this tab with a text to search for.
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    setText(route.params?.text ?? text);
  }

  const handleOpenRecall = (recall) => navigation.navigate('RecallDetail', { recall });

  function renderBody() {
    if (status === 'idle') return <LatestRecalls onOpenRecall={handleOpenRecall} />;
    if (status === 'loading' || (status === 'loaded' && results.recalls.length > 0)) {
      return <SearchResults search={search} onOpenRecall={handleOpenRecall} />;
    }
    return (
      <SearchMessage
        status={typedBarcode ? 'barcode' : status}
        onRetry={search.retry}
        onClear={() => setText('')}
        onCheckBarcode={() => checkBarcode(typedBarcode)}
      />
    );
  }

  return (
    <Screen>
      <Header title="Search recalls" subtitle={summary}>
        <SearchField
          label="Search recalls"
          placeholder="Try “cheese” or “peanut”"
          value={text}
          onChangeText={setText}
        />
      </Header>
      {renderBody()}
    </Screen>
  );
}
