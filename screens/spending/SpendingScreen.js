import { useState } from 'react';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import Notice from '../../components/Notice';
import RowList from '../../components/RowList';
import Screen from '../../components/Screen';
import ScrollPage from '../../components/ScrollPage';
import SectionHeading from '../../components/SectionHeading';
import { SPENDING_WEEK_COUNT } from '../../constants/limits';
import { computeAverageCents, getItemTotalCents, sortPurchases } from '../../domain/spending';
import { selectSpendingWeeks } from '../../store/selectors/pantry';
import { formatCents, formatWeekday, joinDetails } from '../../utils/format';
import SpendingChart from './SpendingChart';
import WeekSummary from './WeekSummary';

const CURRENT_WEEK_INDEX = SPENDING_WEEK_COUNT - 1;
const INITIAL_ROW_COUNT = 30;

export default function SpendingScreen({ navigation }) {
  const weeks = useSelector(selectSpendingWeeks);
  const [selectedIndex, setSelectedIndex] = useState(CURRENT_WEEK_INDEX);
  const week = weeks[selectedIndex];

  function getRowProps(item) {
    const isPriced = item.priceCents !== null;
    const unitPrice =
      isPriced && item.quantity > 1 && `${item.quantity} × ${formatCents(item.priceCents)}`;
    return {
      title: item.name,
      detail: joinDetails(unitPrice, item.store, formatWeekday(item.purchaseDate)),
      trailing: (
        <AppText variant={isPriced ? 'strong' : 'caption'}>
          {isPriced ? formatCents(getItemTotalCents(item)) : 'No price'}
        </AppText>
      ),
      onPress: () => navigation.navigate('PantryItem', { itemId: item.id }),
    };
  }

  return (
    <Screen>
      <Header
        title="Spending"
        subtitle={`Last ${SPENDING_WEEK_COUNT} weeks`}
        onBack={navigation.goBack}
      />
      <ScrollPage isAtScreenBottom>
        {weeks.every(({ items }) => items.length === 0) ? (
          <EmptyState
            icon="bar-chart"
            title="No purchases yet"
            message="Add a price and a purchase date to an item, and your weekly totals appear here."
            action={{
              label: 'Add an item',
              icon: 'add',
              onPress: () => navigation.navigate('PantryItem', {}),
            }}
          />
        ) : (
          <>
            <Card>
              <WeekSummary
                week={week}
                isCurrent={selectedIndex === CURRENT_WEEK_INDEX}
                averageCents={computeAverageCents(weeks)}
              />
              <SpendingChart
                weeks={weeks}
                selectedIndex={selectedIndex}
                onSelect={setSelectedIndex}
              />
            </Card>
            <SectionHeading title="Purchases" />
            {week.items.length === 0 ? (
              <Notice
                tone="grey"
                icon="calendar"
                message="No purchases in this week. Tap another bar."
              />
            ) : (
              <RowList
                key={week.weekStart}
                values={sortPurchases(week.items)}
                getKey={(item) => item.id}
                getRowProps={getRowProps}
                initialRowCount={INITIAL_ROW_COUNT}
              />
            )}
          </>
        )}
      </ScrollPage>
    </Screen>
  );
}
