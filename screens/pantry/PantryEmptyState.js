import EmptyState from '../../components/EmptyState';

const EMPTY_FILTER_STATES = {
  name: {
    icon: 'search',
    title: 'No item has that name',
    message: 'Check the spelling, or try its brand.',
  },
  recalled: {
    icon: 'flag',
    title: 'Nothing is flagged',
    message: 'No check so far has found a recall for an item in your pantry.',
  },
  thisWeek: {
    icon: 'calendar',
    title: 'Nothing bought this week',
    message: 'Items purchased since Monday appear here.',
  },
};

export default function PantryEmptyState({
  isPantryEmpty,
  filter,
  hasNameText,
  onScan,
  onShowAll,
}) {
  if (isPantryEmpty) {
    return (
      <EmptyState
        icon="basket"
        title="Scan your first item"
        message="PantryFlag watches what you add, and flags it if it’s recalled later."
        action={{ label: 'Scan a barcode', icon: 'barcode', onPress: onScan }}
      />
    );
  }
  return (
    <EmptyState
      {...EMPTY_FILTER_STATES[hasNameText ? 'name' : filter]}
      action={{ label: 'Show all items', variant: 'tinted', onPress: onShowAll }}
    />
  );
}
