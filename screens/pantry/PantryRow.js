import { memo } from 'react';
import StatusCard from '../../components/StatusCard';
import { isInPantry } from '../../domain/pantry';
import { useServices } from '../../hooks/useServices';
import { formatCount, formatRelativeDay, joinDetails } from '../../utils/format';

function describeCheck({ item, checkedAt }, today) {
  if (item.manualRecallNumbers.length > 0) return 'Marked by you';
  if (checkedAt) return `Checked ${formatRelativeDay(checkedAt, today)}`;
  if (item.barcode) return 'Not checked yet';
  const similarCount = item.nameMatchRecallNumbers.length;
  return similarCount > 0 ? formatCount(similarCount, 'similar recall') : 'No barcode';
}

function PantryRow({ entry, today, onPress }) {
  const { photoStorage } = useServices();
  const { item, status, hasNewRecall } = entry;
  const [photoName] = item.photoPaths;
  return (
    <StatusCard
      title={item.name}
      detail={joinDetails(item.brand, describeCheck(entry, today))}
      status={isInPantry(item) ? status : 'consumed'}
      statusLabel={hasNewRecall ? 'New recall' : undefined}
      photoUri={photoName && photoStorage.getPhotoUri(photoName)}
      onPress={() => onPress(item.id)}
    />
  );
}

export default memo(PantryRow);
