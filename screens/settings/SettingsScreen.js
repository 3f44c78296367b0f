import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Header from '../../components/Header';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollPage from '../../components/ScrollPage';
import SectionHeading from '../../components/SectionHeading';
import { DISCLAIMER, PRIVACY_NOTE } from '../../constants/notices';
import { useServices } from '../../hooks/useServices';
import { selectUnreadableCount } from '../../store/selectors/session';
import { formatCount } from '../../utils/format';
import PlanCard from './PlanCard';
import RecallDataSection from './RecallDataSection';
import YourDataSection from './YourDataSection';

export default function SettingsScreen({ navigation }) {
  const { device } = useServices();
  const unreadableCount = useSelector(selectUnreadableCount);
  return (
    <Screen>
      <Header title="Settings" subtitle="No account, no tracking" />
      <ScrollPage>
        {unreadableCount > 0 && (
          <Notice
            tone="amber"
            title={`${formatCount(unreadableCount, 'saved record')} couldn’t be read`}
            message="An item or a check may be missing from your pantry. Nothing was deleted, and the rest is intact."
          />
        )}
        <PlanCard onUpgrade={() => navigation.navigate('Paywall', { reason: 'upgrade' })} />
        <RecallDataSection />
        <YourDataSection />
        <SectionHeading title="About" />
        <Card variant="rows">
          <Row isFirst icon="lock-closed" tone="blue" title="Privacy" detail={PRIVACY_NOTE} />
          <Row icon="information-circle" tone="amber" title="Disclaimer" detail={DISCLAIMER} />
        </Card>
        <AppText variant="caption" isCentered>
          {`PantryFlag ${device.appVersion}`}
        </AppText>
      </ScrollPage>
    </Screen>
  );
}
