import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';
import Card from '../../components/Card';
import Dialog from '../../components/Dialog';
import Row from '../../components/Row';
import SectionHeading from '../../components/SectionHeading';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useTheme } from '../../hooks/useTheme';
import { toastShown } from '../../store/slices/sessionSlice';
import { deleteAllData } from '../../store/thunks/deleteAllData';
import { applyImport, exportPantry, previewImport } from '../../store/thunks/transfer';
import ImportDialog from './ImportDialog';

export default function YourDataSection() {
  const dispatch = useDispatch();
  const spinner = <ActivityIndicator color={useTheme().colors.link} />;
  const [importPreview, setImportPreview] = useState(null);
  const [isDeleting, setIsDeleting] = useState(false);

  const [handleExport, isExporting] = useExclusiveAction(() => dispatch(exportPantry()));
  const [handlePickImport, isReading] = useExclusiveAction(async () =>
    setImportPreview(await dispatch(previewImport())),
  );
  const [handleImport, isImporting] = useExclusiveAction(async () => {
    setImportPreview(null);
    if (await dispatch(applyImport(importPreview.content))) {
      dispatch(toastShown('success', 'Import finished'));
    }
  });

  function handleDeleteAll() {
    setIsDeleting(false);
    dispatch(deleteAllData());
  }

  return (
    <>
      <SectionHeading title="Your data" />
      <Card variant="rows">
        <Row
          isFirst
          icon="share-outline"
          title="Export pantry (JSON)"
          detail="For a backup or a new phone. Photos are not included."
          trailing={isExporting ? spinner : undefined}
          onPress={handleExport}
        />
        <Row
          icon="download-outline"
          title="Import pantry"
          detail="Merges an export into this pantry. Photos are not included."
          trailing={isReading || isImporting ? spinner : undefined}
          onPress={handlePickImport}
        />
        <Row icon="trash" tone="red" title="Delete all data" onPress={() => setIsDeleting(true)} />
      </Card>
      {importPreview && (
        <ImportDialog
          preview={importPreview}
          onImport={handleImport}
          onClose={() => setImportPreview(null)}
        />
      )}
      {isDeleting && (
        <Dialog
          icon="trash"
          title="Delete all data?"
          message="Every pantry item, scan, photo and saved report on this phone will be deleted. This can’t be undone. A subscription isn’t cancelled, and can be restored."
          confirm={{ label: 'Delete everything', onPress: handleDeleteAll }}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
