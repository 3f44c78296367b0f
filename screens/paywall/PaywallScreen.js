import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Footer from '../../components/Footer';
import IconButton from '../../components/IconButton';
import KnownRecallNotice from '../../components/KnownRecallNotice';
import MessagePage from '../../components/MessagePage';
import Notice from '../../components/Notice';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import ScrollPage from '../../components/ScrollPage';
import Wordmark from '../../components/Wordmark';
import { FREE_SCANS_PER_DAY, MAX_PHOTOS_PER_ITEM } from '../../constants/limits';
import { MIN_TARGET_SIZE, PAGE_PADDING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { selectKnownRecalls } from '../../store/selectors/results';
import { selectIsPro } from '../../store/selectors/session';
import { purchasePlan, restorePurchases } from '../../store/thunks/entitlement';
import FeatureTable from './FeatureTable';
import PlanPicker, { describeTerms } from './PlanPicker';
import { usePlans } from './usePlans';

const PITCHES = {
  scanLimit: {
    title: 'Scan the whole cart',
    lead: `You’ve used today’s ${FREE_SCANS_PER_DAY} free scans. You get ${FREE_SCANS_PER_DAY} more at midnight.`,
  },
  photos: {
    title: 'Keep the label with it',
    lead: `Photos are part of Pro: up to ${MAX_PHOTOS_PER_ITEM} for each item, like its lot code and receipt.`,
  },
  upgrade: {
    title: 'Scan the whole cart',
    lead: 'Pro lifts the daily scan limit and adds photos.',
  },
};

const REFUSALS = {
  purchase: {
    cancelled: 'Purchase cancelled. You weren’t charged.',
    notGranted: 'The store hasn’t confirmed the purchase yet. Pro starts when it does.',
    failed: 'The purchase didn’t go through. Check your connection and try again.',
  },
  restore: {
    cancelled: 'Restore cancelled.',
    notGranted: 'There’s no active subscription to restore.',
    failed: 'Couldn’t reach the store. Check your connection and try again.',
  },
};

/** `route.params` holds the `reason` (a key of PITCHES) and, for a scan, its `gtin`. */
export default function PaywallScreen({ navigation, route }) {
  const { reason, gtin } = route.params;
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const isPro = useSelector(selectIsPro);
  const [knownRecall] = useSelector((state) => selectKnownRecalls(state, gtin));
  const catalog = usePlans();
  const [planId, setPlanId] = useState('yearly');
  const [pendingRequest, setPendingRequest] = useState(null);
  const [refusal, setRefusal] = useState(null);
  const plan = catalog.plans.find(({ id }) => id === planId) ?? catalog.plans[0];
  useAnnouncement(isPro ? 'You’re on Pro' : refusal);

  const [sendRequest] = useExclusiveAction(async (requestName, thunk) => {
    setRefusal(null);
    setPendingRequest(requestName);
    setRefusal(REFUSALS[requestName][await dispatch(thunk)]);
    setPendingRequest(null);
  });

  if (isPro) {
    return (
      <MessagePage
        icon="star"
        tone="amber"
        title="You’re on Pro"
        message="Scan as much as you like, and add photos to your pantry items."
        action={{ label: 'Continue', onPress: navigation.goBack }}
      />
    );
  }
  const purchaseLabel = plan?.trialDays > 0 ? 'Start free trial' : 'Subscribe';
  return (
    <Screen isWarm>
      <View style={[styles.bar, { paddingTop: insets.top + 8 }]}>
        <IconButton icon="close" label="Close" variant="grey" onPress={navigation.goBack} />
        <View style={styles.brand}>
          <Wordmark />
          <Pill label="Pro" tone="amber" />
        </View>
      </View>
      <ScrollPage>
        {knownRecall && (
          <KnownRecallNotice
            recall={knownRecall}
            onOpenRecall={(recall) => navigation.navigate('RecallDetail', { recall, gtin })}
          />
        )}
        <View style={styles.pitch}>
          <AppText role="heading" variant="display" isCentered>
            {PITCHES[reason].title}
          </AppText>
          <AppText isCentered>{PITCHES[reason].lead}</AppText>
        </View>
        <FeatureTable />
        <PlanPicker catalog={catalog} selectedPlan={plan} onSelect={setPlanId} />
      </ScrollPage>
      <Footer>
        {refusal && <Notice tone="amber" message={refusal} />}
        {plan && (
          <AppText variant="caption" isCentered>
            {describeTerms(plan)}
          </AppText>
        )}
        {plan && (
          <Button
            label={pendingRequest === 'purchase' ? 'Waiting for the store…' : purchaseLabel}
            isBusy={pendingRequest === 'purchase'}
            onPress={() => sendRequest('purchase', purchasePlan(plan.id))}
          />
        )}
        <Button
          size="small"
          variant="plain"
          label="Restore purchases"
          isBusy={pendingRequest === 'restore'}
          onPress={() => sendRequest('restore', restorePurchases())}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: PAGE_PADDING },
  brand: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    marginRight: MIN_TARGET_SIZE,
  },
  pitch: { gap: 6, paddingHorizontal: 12, paddingBottom: 4 },
});
