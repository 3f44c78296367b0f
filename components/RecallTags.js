import { StyleSheet, View } from 'react-native';
import { getRecallClass, isOpenRecall } from '../domain/recall';
import { formatDate } from '../utils/format';
import AppText from './AppText';
import Pill from './Pill';

/** A recall's class, status and report date. */
export default function RecallTags({ recall, datePrefix = '' }) {
  return (
    <View style={styles.row}>
      <Pill label={recall.classification || 'Unclassified'} tone={getRecallClass(recall).tone} />
      <Pill label={isOpenRecall(recall) ? recall.status || 'Open' : 'Closed'} />
      {recall.reportDate && (
        <AppText variant="caption" style={styles.date}>
          {datePrefix + formatDate(recall.reportDate)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  date: { marginLeft: 'auto' },
});
