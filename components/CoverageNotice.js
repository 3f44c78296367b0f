import { COVERAGE_NOTE } from '../constants/notices';
import Notice from './Notice';

export default function CoverageNotice({ onOpenNotices }) {
  return (
    <Notice
      message={COVERAGE_NOTE}
      action={{
        label: 'See FDA’s latest notices',
        icon: 'open-outline',
        role: 'link',
        onPress: onOpenNotices,
      }}
    />
  );
}
