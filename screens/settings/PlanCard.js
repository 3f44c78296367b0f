import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import { FREE_SCANS_PER_DAY } from '../../constants/limits';
import { useSystemActions } from '../../hooks/useSystemActions';
import { selectEntitlement, selectIsPro, selectScansLeft } from '../../store/selectors/session';
import { formatDate, joinDetails } from '../../utils/format';
import { capitalizeText } from '../../utils/text';

function describeSubscription({ plan, inTrial, expiresAt }) {
  const period = inTrial ? 'Free trial until' : 'Paid until';
  return joinDetails(
    plan && `${capitalizeText(plan)} plan`,
    expiresAt && `${period} ${formatDate(expiresAt)}`,
  );
}

export default function PlanCard({ onUpgrade }) {
  const isPro = useSelector(selectIsPro);
  const entitlement = useSelector(selectEntitlement);
  const scansLeft = useSelector(selectScansLeft);
  const { manageSubscription } = useSystemActions();
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={isPro ? 'star' : 'star-outline'} tone="amber" size={48} />
        <View style={styles.text}>
          <AppText variant="heading">{isPro ? 'PantryFlag Pro' : 'Free plan'}</AppText>
          <AppText variant="caption">
            {isPro
              ? describeSubscription(entitlement)
              : `${scansLeft} of ${FREE_SCANS_PER_DAY} scans left today`}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        {!isPro && (
          <Button size="medium" label="See Pro" onPress={onUpgrade} style={styles.action} />
        )}
        <Button
          size="medium"
          variant="tinted"
          label="Manage subscription"
          onPress={manageSubscription}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, flexShrink: 1 },
});
