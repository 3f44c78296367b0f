import { useSelector } from 'react-redux';
import Notice from '../../components/Notice';
import { isStale } from '../../domain/verdict';
import { selectNow, selectToday } from '../../store/selectors/session';
import { formatDayAndTime } from '../../utils/format';

export default function FreshnessNotices({ result: { isOffline, checkedAt } }) {
  const now = useSelector(selectNow);
  const today = useSelector(selectToday);
  return (
    <>
      {isOffline && (
        <Notice
          tone="grey"
          icon="cloud-offline"
          title={`Offline – last checked ${formatDayAndTime(checkedAt, today)}`}
        />
      )}
      {isStale(checkedAt, now) && (
        <Notice
          tone="amber"
          icon="time"
          title="Out of date"
          message="This result is more than 24 hours old. Recheck for the latest reports."
        />
      )}
    </>
  );
}
