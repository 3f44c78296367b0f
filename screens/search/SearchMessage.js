import EmptyState from '../../components/EmptyState';
import ScrollPage from '../../components/ScrollPage';
import { useSystemActions } from '../../hooks/useSystemActions';

/** The states of Search that have no rows. `loaded` is a search with no match. */
export default function SearchMessage({ status, onRetry, onClear, onCheckBarcode }) {
  const { openFdaNotices } = useSystemActions();
  const states = {
    loaded: {
      icon: 'search',
      title: 'No recalls match',
      message:
        'Try fewer words. New recalls take weeks to appear here, so check FDA’s notices for anything in the news.',
      action: {
        label: 'See FDA’s latest notices',
        icon: 'open-outline',
        role: 'link',
        variant: 'tinted',
        onPress: openFdaNotices,
      },
    },
    noWords: {
      icon: 'text',
      title: 'Nothing to search for yet',
      message: 'Type a product, company or hazard in English letters or numbers.',
      action: { label: 'Clear search', variant: 'tinted', onPress: onClear },
    },
    barcode: {
      icon: 'barcode',
      title: 'That looks like a barcode',
      message:
        'Reports print barcodes in many ways that a word search misses. A check covers them.',
      action: { label: 'Check this barcode', onPress: onCheckBarcode },
    },
    offline: {
      icon: 'cloud-offline',
      tone: 'grey',
      title: 'Search needs a connection',
      message: 'It runs as soon as you’re back online.',
      action: { label: 'See latest recalls', variant: 'tinted', onPress: onClear },
    },
    failed: {
      icon: 'alert-circle',
      tone: 'amber',
      title: 'The search failed',
      message: 'The recall service gave no usable answer. This doesn’t mean there are no recalls.',
      action: { label: 'Try again', icon: 'refresh', onPress: onRetry },
    },
  };
  return (
    <ScrollPage>
      <EmptyState {...states[status]} />
    </ScrollPage>
  );
}
