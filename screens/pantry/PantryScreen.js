import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import CardList from '../../components/CardList';
import Header from '../../components/Header';
import HeaderExtension from '../../components/HeaderExtension';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { filterPantryEntries, isInPantry } from '../../domain/pantry';
import { selectPantryEntries } from '../../store/selectors/pantry';
import { selectToday } from '../../store/selectors/session';
import { formatCount, joinDetails } from '../../utils/format';
import FilterTabs from './FilterTabs';
import PantryEmptyState from './PantryEmptyState';
import PantryRow from './PantryRow';
import RecalledNotice from './RecalledNotice';
import RecheckBar from './RecheckBar';
import RecheckProgress from './RecheckProgress';
import RecheckSummary from './RecheckSummary';
import SpendingSummary from './SpendingSummary';

const MIN_FILTERABLE_COUNT = 10;

export default function PantryScreen({ navigation }) {
  const entries = useSelector(selectPantryEntries);
  const today = useSelector(selectToday);
  const [filter, setFilter] = useState('all');
  const [nameText, setNameText] = useState('');
  const visibleEntries = filterPantryEntries(entries, { filter, nameText, today });
  const inPantryCount = entries.filter(({ item }) => isInPantry(item)).length;
  const consumedCount = entries.length - inPantryCount;

  const handleOpenItem = useCallback(
    (itemId) => navigation.navigate('PantryItem', { itemId }),
    [navigation],
  );

  function handleChangeFilter(newFilter) {
    setFilter(newFilter);
    setNameText('');
  }

  return (
    <Screen>
      <Header
        isExtended
        title="Pantry"
        subtitle={joinDetails(
          formatCount(inPantryCount, 'item'),
          consumedCount > 0 && `${consumedCount} used up`,
        )}
        trailing={
          <IconButton
            icon="add"
            label="Add an item by hand"
            variant="light"
            onPress={() => navigation.navigate('PantryItem', {})}
          />
        }
      >
        <RecheckProgress />
      </Header>
      <CardList
        data={visibleEntries}
        keyExtractor={({ item }) => item.id}
        renderCard={(entry) => <PantryRow entry={entry} today={today} onPress={handleOpenItem} />}
        banner={
          <HeaderExtension>
            <SpendingSummary onPress={() => navigation.navigate('Spending')} />
            <FilterTabs filter={filter} onChange={handleChangeFilter} />
          </HeaderExtension>
        }
        header={
          <>
            <RecalledNotice
              isListShown={filter === 'recalled'}
              onOpenItem={handleOpenItem}
              onShowRecalled={() => handleChangeFilter('recalled')}
            />
            {inPantryCount > 0 && <RecheckBar />}
            {(entries.length >= MIN_FILTERABLE_COUNT || nameText !== '') && (
              <SearchField label="Find an item" value={nameText} onChangeText={setNameText} />
            )}
          </>
        }
        footer={
          visibleEntries.length === 0 && (
            <PantryEmptyState
              isPantryEmpty={entries.length === 0}
              filter={filter}
              hasNameText={nameText.trim() !== ''}
              onScan={() => navigation.navigate('Scan')}
              onShowAll={() => handleChangeFilter('all')}
            />
          )
        }
      />
      <RecheckSummary onOpenItem={handleOpenItem} />
    </Screen>
  );
}
