import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { devController } from '../devController';
import { BILLING_BEHAVIORS } from '../fakeBilling';
import { SAMPLE_BARCODES } from '../sampleReports';

const FAULT_LABELS = new Map([
  [null, 'Normal'],
  ['offline', 'Offline'],
  ['rateLimit', '429'],
  ['serverError', '500'],
  ['timeout', 'Timeout'],
  ['captivePortal', 'Captive portal'],
]);

/** Each of `actions` is `[label, onPress, isSelected]`. */
function ActionGroup({ title, actions }) {
  return (
    <>
      <AppText variant="overline">{title}</AppText>
      <View style={styles.group}>
        {actions.map(([label, onPress, isSelected]) => (
          <Button
            key={label}
            size="small"
            variant={isSelected ? 'primary' : 'tinted'}
            label={label}
            onPress={onPress}
          />
        ))}
      </View>
    </>
  );
}

export default function DevMenu({ state, onClose }) {
  const { billing } = devController.standIns;
  const [urlText, setUrlText] = useState('');
  const [origin] = urlText.trim().match(/^https?:\/\/[\w.-]+(:\d+)?/) ?? [];

  const closeAfter = (action) => async () => {
    await action();
    onClose();
  };
  const restartAfter = (action) =>
    closeAfter(async () => {
      await action();
      devController.restartApp();
    });
  const createSourceAction = (label, source) => [
    label,
    closeAfter(() => devController.restartApp(source)),
    state.source === source,
  ];

  return (
    <Sheet title="Dev menu" onClose={onClose}>
      <AppText variant="overline">Sample barcodes</AppText>
      {SAMPLE_BARCODES.map(({ code, description }) => (
        <View key={code}>
          <AppText variant="strong" selectable>
            {code}
          </AppText>
          <AppText variant="caption">{description}</AppText>
        </View>
      ))}
      <ActionGroup
        title="Source"
        actions={[
          createSourceAction('Sample', 'sample'),
          createSourceAction('Live', 'live'),
          ...(origin ? [createSourceAction(`Use ${origin}`, origin)] : []),
        ]}
      />
      <TextField
        label="Or a server’s URL"
        placeholder="http://host:port"
        inputMode="url"
        autoCapitalize="none"
        value={urlText}
        onChangeText={setUrlText}
      />
      <ActionGroup
        title="Network (all but Offline affect the sample source only)"
        actions={[...FAULT_LABELS].map(([fault, label]) => [
          label,
          () => devController.setFault(fault),
          state.fault === fault,
        ])}
      />
      <ActionGroup
        title="Data"
        actions={[
          [
            `Publish a recall for ${SAMPLE_BARCODES[1].code}`,
            closeAfter(devController.publishRecall),
          ],
          ['Load a sample pantry', closeAfter(devController.loadSamplePantry)],
          ['Reset the scan and 6-hour limits', closeAfter(devController.resetLimits)],
        ]}
      />
      <ActionGroup
        title="Subscription"
        actions={[
          ['Trial purchase', restartAfter(() => billing.grantPlan('yearly'))],
          ['Lapse', restartAfter(billing.lapseSubscription)],
          ['Buy elsewhere, to restore here', closeAfter(() => billing.grantPlan('weekly'))],
        ]}
      />
      <ActionGroup
        title="Billing answers"
        actions={BILLING_BEHAVIORS.map((behavior) => [
          behavior,
          () => devController.setBillingBehavior(behavior),
          state.billingBehavior === behavior,
        ])}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
