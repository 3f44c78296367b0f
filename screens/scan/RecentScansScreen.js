import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ScrollPage from '../../components/ScrollPage';
import Skeleton from '../../components/Skeleton';
import StatusCard from '../../components/StatusCard';
import { formatBarcode } from '../../domain/barcode';
import { getRecallTitle } from '../../domain/recallTitle';
import { selectRecentScans } from '../../store/selectors/results';
import { selectToday } from '../../store/selectors/session';
import { selectIsSnapshotLoaded } from '../../store/selectors/snapshot';
import { storedResultOpened } from '../../store/slices/scansSlice';
import { formatCount, formatDayAndTime, joinDetails } from '../../utils/format';
import { capitalizeText } from '../../utils/text';

export default function RecentScansScreen({ navigation }) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const scans = useSelector(selectRecentScans);
  // The rows wait for the snapshot, which may list a barcode whose stored verdict is green.
  const isSnapshotLoaded = useSelector(selectIsSnapshotLoaded);
  const today = useSelector(selectToday);

  function handleOpen(barcode) {
    dispatch(storedResultOpened(barcode.gtin));
    navigation.navigate('Result', { barcode });
  }

  const renderScan = ({ barcode, product, recall, scannedAt, status }) => (
    <StatusCard
      icon="barcode"
      title={
        product?.name ?? (recall ? getRecallTitle(recall) : formatBarcode(barcode.displayCode))
      }
      detail={joinDetails(product?.brand, capitalizeText(formatDayAndTime(scannedAt, today)))}
      status={status}
      onPress={() => handleOpen(barcode)}
    />
  );

  return (
    <Screen>
      <Header
        title="Recent scans"
        subtitle={formatCount(scans.length, 'product')}
        onBack={navigation.goBack}
      />
      {scans.length === 0 ? (
        <ScrollPage isAtScreenBottom>
          <EmptyState
            icon="time"
            title="No scans yet"
            message="Everything you scan is kept here, and opens even without a connection."
            action={{ label: 'Scan a barcode', icon: 'barcode', onPress: navigation.goBack }}
          />
        </ScrollPage>
      ) : (
        <CardList
          data={isSnapshotLoaded ? scans : []}
          keyExtractor={(scan) => scan.barcode.gtin}
          renderCard={renderScan}
          header={<AppText variant="caption">Opening a saved result doesn’t use a scan.</AppText>}
          footer={!isSnapshotLoaded && <Skeleton label="Loading recent scans" cardCount={3} />}
          bottomInset={insets.bottom}
        />
      )}
    </Screen>
  );
}
