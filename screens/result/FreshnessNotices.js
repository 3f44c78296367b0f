import { useSelector } from 'react-redux';
import Notice from '../../components/Notice';
import { STALE_RESULT_AGE_MS } from '../../constants/limits';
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
      {now - Date.parse(checkedAt) > STALE_RESULT_AGE_MS && (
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
