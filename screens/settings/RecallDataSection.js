import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CoverageNotice from '../../components/CoverageNotice';
import Row from '../../components/Row';
import SectionHeading from '../../components/SectionHeading';
import { useServices } from '../../hooks/useServices';
import { useSystemActions } from '../../hooks/useSystemActions';
import { selectDataDateRecord, selectNow } from '../../store/selectors/session';
import { selectIsSnapshotRefreshing, selectSnapshot } from '../../store/selectors/snapshot';
import { refreshSnapshot } from '../../store/thunks/snapshot';
import { formatAge, formatByteCount, formatCount, formatDate } from '../../utils/format';

function describeSnapshot(snapshot, now) {
  if (!snapshot) return 'Not downloaded yet. It flags recalls offline and watches your pantry.';
  const { recalls, dataDate, byteCount, fetchedAt } = snapshot;
  const contents = `${formatCount(recalls.length, 'report')} as of ${formatDate(dataDate)}`;
  return `${contents}, ${formatByteCount(byteCount)}. Downloaded ${formatAge(fetchedAt, now)}.`;
}

export default function RecallDataSection() {
  const dispatch = useDispatch();
  const { sourceName, sourceCredit } = useServices();
  const { openFdaNotices } = useSystemActions();
  const dataDate = useSelector(selectDataDateRecord);
  const snapshot = useSelector(selectSnapshot);
  const isRefreshing = useSelector(selectIsSnapshotRefreshing);
  const now = useSelector(selectNow);
  return (
    <>
      <SectionHeading title="Recall data" />
      <Card variant="rows" style={{ paddingBottom: 16 }}>
        <Row isFirst icon="document-text" title={sourceName} detail={sourceCredit} />
        <Row
          icon="calendar"
          title="Data date"
          detail={
            dataDate
              ? `Updated ${formatDate(dataDate.date)}. Looked up ${formatAge(dataDate.readAt, now)}.`
              : 'Not known yet.'
          }
        />
        <Row
          icon="phone-portrait"
          title="Recall list on this phone"
          detail={describeSnapshot(snapshot, now)}
        />
        <Button
          size="medium"
          variant="tinted"
          icon="refresh"
          label="Refresh"
          isBusy={isRefreshing}
          onPress={() => dispatch(refreshSnapshot({ isUserRequest: true }))}
        />
      </Card>
      <CoverageNotice onOpenNotices={openFdaNotices} />
    </>
  );
}
