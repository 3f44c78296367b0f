import { useState } from 'react';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Footer from '../../components/Footer';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import LotPanel from '../../components/LotPanel';
import RecallOverview from '../../components/RecallOverview';
import ReportField from '../../components/ReportField';
import Screen from '../../components/Screen';
import ScrollPage from '../../components/ScrollPage';
import { findBarcodeRanges } from '../../domain/recallMatch';
import { getOfficialNumber } from '../../domain/recallRecord';
import { getRecallTitle } from '../../domain/recallTitle';
import { createRecallShareText } from '../../domain/shareText';
import { isStale } from '../../domain/verdict';
import { useServices } from '../../hooks/useServices';
import { useSystemActions } from '../../hooks/useSystemActions';
import { selectNow } from '../../store/selectors/session';
import { formatDate } from '../../utils/format';
import EventProducts from './EventProducts';
import LotFinder from './LotFinder';
import MarkItemsSheet from './MarkItemsSheet';

const MIN_SEARCHABLE_CODE_LENGTH = 200;

const formatOptionalDate = (date) => date && formatDate(date);

/** `route.params` holds the `recall` and, when a barcode led here, its `gtin`. */
export default function RecallDetailScreen({ navigation, route }) {
  const { recall, gtin } = route.params;
  const { sourceName } = useServices();
  const { shareText } = useSystemActions();
  const isStaleCopy = useSelector((state) => isStale(recall.fetchedAt, selectNow(state)));
  const [isMarking, setIsMarking] = useState(false);
  const officialNumber = getOfficialNumber(recall);
  const findRanges = (text) => (gtin ? findBarcodeRanges(text, gtin) : []);

  return (
    <Screen>
      <Header
        title="Recall report"
        subtitle={officialNumber ?? 'No recall number yet'}
        onBack={navigation.goBack}
        trailing={
          <IconButton
            icon="share-outline"
            label="Share"
            onPress={() => shareText(createRecallShareText(recall, sourceName))}
          />
        }
      />
      <ScrollPage>
        <AppText role="heading" variant="title">
          {getRecallTitle(recall)}
        </AppText>
        <Card>
          <RecallOverview recall={recall} />
        </Card>
        <Card>
          <ReportField
            label="Product description"
            value={recall.productDescription}
            ranges={findRanges(recall.productDescription)}
          />
          <LotPanel codeInfo={recall.codeInfo} ranges={findRanges(recall.codeInfo)} />
          {recall.codeInfo.length >= MIN_SEARCHABLE_CODE_LENGTH && (
            <LotFinder codeInfo={recall.codeInfo} />
          )}
        </Card>
        <Card>
          <ReportField label="Recalled by" value={recall.recallingFirm} />
          <ReportField label="Distributed in" value={recall.distribution} />
          <ReportField label="Quantity" value={recall.productQuantity} />
          <ReportField label="Status" value={recall.status} />
          <ReportField label="Recall started" value={formatOptionalDate(recall.initiationDate)} />
          <ReportField label="Reported" value={formatOptionalDate(recall.reportDate)} />
          {recall.terminationDate && (
            <ReportField label="Closed" value={formatDate(recall.terminationDate)} />
          )}
          <ReportField label="Recall number" value={officialNumber} />
          <ReportField label="Event ID" value={recall.eventId} />
        </Card>
        <EventProducts
          recall={recall}
          onOpenRecall={(otherRecall) =>
            navigation.push('RecallDetail', { recall: otherRecall, gtin })
          }
        />
        <AppText variant="caption" isCentered>
          {`${sourceName}, retrieved ${formatDate(recall.fetchedAt)}`}
          {isStaleCopy && '. This saved copy may be out of date.'}
        </AppText>
      </ScrollPage>
      <Footer>
        <Button icon="flag" label="Mark pantry items" onPress={() => setIsMarking(true)} />
      </Footer>
      {isMarking && <MarkItemsSheet recall={recall} onClose={() => setIsMarking(false)} />}
    </Screen>
  );
}
