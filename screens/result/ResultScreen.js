import { useState } from 'react';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import CoverageNotice from '../../components/CoverageNotice';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ScrollPage from '../../components/ScrollPage';
import Skeleton from '../../components/Skeleton';
import { getStoreItemNumber } from '../../domain/barcode';
import { getRecallTitle } from '../../domain/recallTitle';
import { createResultShareText } from '../../domain/shareText';
import { useBarcodeCheck } from '../../hooks/useBarcodeCheck';
import { useServices } from '../../hooks/useServices';
import { useSystemActions } from '../../hooks/useSystemActions';
import { useTheme } from '../../hooks/useTheme';
import { selectProduct, selectResult } from '../../store/selectors/results';
import { selectNow } from '../../store/selectors/session';
import { formatAge, formatDate } from '../../utils/format';
import FreshnessNotices from './FreshnessNotices';
import MarkedNotice from './MarkedNotice';
import MatchedRecalls from './MatchedRecalls';
import ProductCard from './ProductCard';
import ProductNameSheet from './ProductNameSheet';
import ResultFooter from './ResultFooter';
import SimilarRecalls from './SimilarRecalls';
import StoreLabelNotice from './StoreLabelNotice';
import UncheckedDetails from './UncheckedDetails';
import VerdictBanner, { VERDICT_STYLES } from './VerdictBanner';

const BANNER_TITLE_BOTTOM = 44;

export default function ResultScreen({ navigation, route }) {
  const { barcode } = route.params;
  const { gtin, displayCode } = barcode;
  const { gradients } = useTheme();
  const { sourceName } = useServices();
  const { shareText, openFdaNotices } = useSystemActions();
  const checkBarcode = useBarcodeCheck();
  const result = useSelector((state) => selectResult(state, gtin));
  const product = useSelector((state) => selectProduct(state, gtin));
  const now = useSelector(selectNow);
  const [scrolledOutcome, setScrolledOutcome] = useState(null);
  const [isNaming, setIsNaming] = useState(false);

  const { outcome, recalls, checkedAt, dataDate } = result;
  const hasVerdict = outcome === 'red' || outcome === 'green';
  const isStoreLabel = getStoreItemNumber(gtin) !== null;
  const suggestedName = recalls.length > 0 ? getRecallTitle(recalls[0]) : null;
  const gradient = gradients[VERDICT_STYLES[outcome].gradientName];

  // Once the banner has scrolled away, the header carries the verdict's word as well as its colour.
  const handleScroll = ({ nativeEvent }) =>
    setScrolledOutcome(nativeEvent.contentOffset.y > BANNER_TITLE_BOTTOM ? outcome : null);
  const handleRecheck = () => checkBarcode(barcode, 'recheck');
  const handleOpenRecall = (recall) => navigation.navigate('RecallDetail', { recall, gtin });
  const handleSearch = () =>
    navigation.popTo('Tabs', { screen: 'Search', params: { text: product?.name ?? '' } });

  return (
    <Screen>
      <Header
        isExtended
        color={gradient[0]}
        title={scrolledOutcome === outcome && VERDICT_STYLES[outcome].title}
        subtitle={hasVerdict && `Checked ${formatAge(checkedAt, now)}`}
        onBack={navigation.goBack}
      />
      <ScrollPage
        key={outcome}
        onScroll={handleScroll}
        banner={
          <VerdictBanner
            outcome={outcome}
            recalls={recalls}
            isStoreLabel={isStoreLabel}
            gradient={gradient}
          />
        }
      >
        {outcome === 'green' && <MarkedNotice gtin={gtin} onOpenRecall={handleOpenRecall} />}
        {hasVerdict && <FreshnessNotices result={result} />}
        {!hasVerdict && outcome !== 'checking' && (
          <UncheckedDetails
            result={result}
            onRetry={handleRecheck}
            onOpenRecall={handleOpenRecall}
          />
        )}
        <ProductCard
          barcode={barcode}
          product={product}
          suggestedName={suggestedName}
          onEdit={() => setIsNaming(true)}
        />
        {outcome === 'checking' && <Skeleton label="Checking recall reports" cardCount={2} />}
        {hasVerdict && isStoreLabel && <StoreLabelNotice result={result} onSearch={handleSearch} />}
        {outcome === 'red' && (
          <MatchedRecalls
            recalls={recalls}
            gtin={gtin}
            shownName={product?.name ?? suggestedName}
            onOpenRecall={handleOpenRecall}
          />
        )}
        {outcome === 'green' && (
          <>
            <CoverageNotice onOpenNotices={openFdaNotices} />
            <SimilarRecalls
              gtin={gtin}
              product={product}
              result={result}
              onAddName={() => setIsNaming(true)}
              onOpenRecall={handleOpenRecall}
            />
          </>
        )}
        {hasVerdict && (
          <AppText variant="caption" isCentered>
            {dataDate ? `${sourceName}, updated ${formatDate(dataDate)}` : sourceName}
          </AppText>
        )}
      </ScrollPage>
      <ResultFooter
        isChecking={outcome === 'checking'}
        hasVerdict={hasVerdict}
        onAddToPantry={() => navigation.navigate('PantryItem', { barcode, suggestedName })}
        onRecheck={handleRecheck}
        onShare={() =>
          shareText(createResultShareText({ result, displayCode, product, sourceName }))
        }
      />
      {isNaming && (
        <ProductNameSheet
          barcode={barcode}
          product={product}
          suggestedName={suggestedName}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}
