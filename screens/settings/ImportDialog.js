import Dialog from '../../components/Dialog';
import { formatCount } from '../../utils/format';

function describeChanges({ newItemCount, updatedItemCount, newCheckCount }) {
  const additions = `This adds ${formatCount(newItemCount, 'item')} and ${formatCount(newCheckCount, 'check')}`;
  const updates =
    updatedItemCount > 0 ? `, and updates ${formatCount(updatedItemCount, 'item')}` : '';
  return `${additions}${updates}. No item is deleted. Photos are not included.`;
}

/** `preview` is a `previewImport` result. */
export default function ImportDialog({ preview: { refusal, summary }, onImport, onClose }) {
  if (refusal) {
    return (
      <Dialog
        icon="alert-circle"
        tone="amber"
        title="Can’t import this file"
        message={`${refusal} Nothing was changed.`}
        closeLabel="OK"
        onClose={onClose}
      />
    );
  }
  if (!summary.hasChanges) {
    return (
      <Dialog
        icon="checkmark"
        tone="teal"
        title="Nothing new to import"
        message="Everything in this file is already on this phone."
        closeLabel="OK"
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      icon="download-outline"
      tone="teal"
      title="Import this pantry?"
      message={describeChanges(summary)}
      confirm={{ label: 'Import', onPress: onImport }}
      onClose={onClose}
    />
  );
}
