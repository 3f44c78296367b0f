import Notice from '../../components/Notice';
import { removeDuplicates } from '../../utils/collections';

export default function StoreLabelNotice({ result: { outcome, recalls }, onSearch }) {
  if (outcome === 'green') {
    return (
      <Notice
        tone="amber"
        icon="pricetag"
        title="This is a store-printed label"
        message="Store labels are often missing from reports, so check the name too."
        action={{ label: 'Search by name', onPress: onSearch }}
      />
    );
  }
  const firms = removeDuplicates(recalls.map((recall) => recall.recallingFirm)).join(', ');
  return (
    <Notice
      tone="amber"
      icon="pricetag"
      title={firms ? `Store label: recalled by ${firms}` : 'Store label'}
      message="Stores reuse these item numbers. Compare the store and the product with yours."
    />
  );
}
