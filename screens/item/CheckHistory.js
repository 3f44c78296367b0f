import { useSelector } from 'react-redux';
import RowList from '../../components/RowList';
import SectionHeading from '../../components/SectionHeading';
import { STATUS_STYLES } from '../../constants/statuses';
import { compareByCheckTime } from '../../domain/checkHistory';
import { selectHistory } from '../../store/selectors/results';
import { selectToday } from '../../store/selectors/session';
import { formatDayAndTime } from '../../utils/format';

const INITIAL_ROW_COUNT = 3;
const VERDICT_TITLES = { red: 'Recall found', green: 'No recall found', unknown: 'Couldn’t check' };
const TRIGGER_LABELS = {
  scan: 'Scan',
  recheck: 'Recheck',
  recheckAll: 'Recheck all',
  snapshot: 'Automatic check',
};

export default function CheckHistory({ gtin }) {
  const history = useSelector((state) => selectHistory(state, gtin));
  const today = useSelector(selectToday);
  if (!history) return null;

  function getRowProps({ verdict, offline, trigger, checkedAt }) {
    const { icon, tone } = STATUS_STYLES[verdict] ?? STATUS_STYLES.unchecked;
    return {
      icon,
      tone,
      title: offline ? 'Offline, not checked' : VERDICT_TITLES[verdict],
      detail: `${TRIGGER_LABELS[trigger]}, ${formatDayAndTime(checkedAt, today)}`,
    };
  }

  return (
    <>
      <SectionHeading title="Check history" />
      <RowList
        values={[...history].sort(compareByCheckTime)}
        getKey={(check) => check.id}
        getRowProps={getRowProps}
        initialRowCount={INITIAL_ROW_COUNT}
      />
    </>
  );
}
