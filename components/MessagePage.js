import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from './EmptyState';
import Screen from './Screen';
import ScrollPage from './ScrollPage';

/** A whole page that holds one EmptyState. */
export default function MessagePage(emptyStateProps) {
  const insets = useSafeAreaInsets();
  return (
    <Screen isWarm>
      <ScrollPage isAtScreenBottom style={{ paddingTop: insets.top }}>
        <EmptyState {...emptyStateProps} />
      </ScrollPage>
    </Screen>
  );
}
