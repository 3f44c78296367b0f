import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Pill from '../../components/Pill';
import Skeleton from '../../components/Skeleton';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';

const PERIODS = {
  yearly: { name: 'Yearly', unit: 'year' },
  weekly: { name: 'Weekly', unit: 'week' },
};

export function describeTerms({ id, priceText, trialDays }) {
  const price = `${priceText} a ${PERIODS[id].unit}`;
  const charge = trialDays > 0 ? `Free for ${trialDays} days, then ${price}` : price;
  return `${charge}. Renews until you cancel in your store account.`;
}

function PlanCard({ plan, isSelected, onSelect }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { name, unit } = PERIODS[plan.id];
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(plan.id)}
      style={[styles.plan, isSelected && styles.selectedPlan]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isSelected ? colors.link : colors.inputBorder}
      />
      <View style={styles.content}>
        <View style={styles.description}>
          <View style={styles.nameRow}>
            <AppText variant="heading">{name}</AppText>
            {plan.trialDays > 0 && <Pill tone="amber" label={`${plan.trialDays}-day free trial`} />}
          </View>
          <AppText variant="caption">
            {plan.weeklyPriceText ? `About ${plan.weeklyPriceText} a week` : `Billed each ${unit}`}
          </AppText>
        </View>
        <AppText variant="heading">{plan.priceText}</AppText>
      </View>
    </Card>
  );
}

/** `catalog` is a `usePlans` result. */
export default function PlanPicker({ catalog: { status, plans, reload }, selectedPlan, onSelect }) {
  const styles = useStyles();
  if (status === 'loading') return <Skeleton label="Loading plans" cardCount={2} />;
  if (status === 'failed') {
    return (
      <Notice
        tone="amber"
        title="Couldn’t load the plans"
        message="Check your connection."
        action={{ label: 'Try again', icon: 'refresh', onPress: reload }}
      />
    );
  }
  if (status === 'unavailable') {
    return (
      <Notice
        title="Pro isn’t on sale right now"
        message="Search, Recheck all and the automatic pantry check are free and don’t use your scans."
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {plans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          isSelected={plan === selectedPlan}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  plans: { gap: 10 },
  plan: { flexDirection: 'row', alignItems: 'center', padding: 14, borderWidth: 2 },
  selectedPlan: { borderColor: colors.link, backgroundColor: tints.teal.fill },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 2 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
}));
