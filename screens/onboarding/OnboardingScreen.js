import { LinearGradient } from 'expo-linear-gradient';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Footer from '../../components/Footer';
import IconTile from '../../components/IconTile';
import LogoMark from '../../components/LogoMark';
import Screen from '../../components/Screen';
import ScrollPage from '../../components/ScrollPage';
import Wordmark from '../../components/Wordmark';
import { DISCLAIMER, PRIVACY_NOTE } from '../../constants/notices';
import { BRAND_GRADIENT } from '../../constants/theme';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../hooks/useTheme';
import { completeOnboarding } from '../../store/thunks/lifecycle';

// Below this, the logo and headline would push the disclaimer out of view.
const MIN_HERO_WINDOW_HEIGHT = 700;

const POINTS = [
  {
    icon: 'barcode',
    tone: 'teal',
    title: 'Scan any grocery barcode',
    text: 'We check it against FDA food recall reports, and watch your pantry for new ones.',
  },
  {
    icon: 'lock-closed',
    tone: 'blue',
    title: 'Your pantry stays on your phone',
    text: PRIVACY_NOTE,
  },
  {
    icon: 'information-circle',
    tone: 'amber',
    title: 'A helper, not a guarantee',
    text: DISCLAIMER,
  },
];

export default function OnboardingScreen() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const hasHero = useWindowDimensions().height >= MIN_HERO_WINDOW_HEIGHT;
  const { device, logError } = useServices();

  const [handleContinue] = useExclusiveAction(async () => {
    // Scan explains a missing permission, whatever its cause.
    await device
      .requestCameraPermission()
      .catch((error) => logError('requestCameraPermission', error));
    await dispatch(completeOnboarding());
  });

  return (
    <Screen isWarm>
      <View style={{ height: insets.top }} />
      <ScrollPage style={[styles.page, !hasHero && styles.compactPage]}>
        <View style={styles.hero}>
          {hasHero && (
            <LinearGradient
              colors={BRAND_GRADIENT}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 1 }}
              style={styles.logo}
            >
              <LogoMark size={54} />
            </LinearGradient>
          )}
          <Wordmark />
          {hasHero && (
            <AppText role="heading" variant="display" isCentered>
              Know what’s recalled before you eat it
            </AppText>
          )}
        </View>
        {POINTS.map(({ icon, tone, title, text }) => (
          <View key={title} style={styles.point}>
            <IconTile icon={icon} tone={tone} />
            <View style={styles.pointText}>
              <AppText variant={hasHero ? 'heading' : 'strong'}>{title}</AppText>
              <AppText>{text}</AppText>
            </View>
          </View>
        ))}
      </ScrollPage>
      <Footer style={styles.footer}>
        <Button label="Continue" onPress={handleContinue} />
        <AppText variant="caption" isCentered>
          Next, your phone asks to use the camera.
        </AppText>
      </Footer>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  page: { justifyContent: 'center', paddingHorizontal: 24, gap: 20 },
  compactPage: { paddingHorizontal: 16, paddingVertical: 8, gap: 12 },
  hero: { alignItems: 'center', gap: 10, marginBottom: 4 },
  logo: { padding: 25, borderRadius: 30, boxShadow: shadow },
  point: { flexDirection: 'row', gap: 14 },
  pointText: { flex: 1, gap: 2 },
  footer: { paddingHorizontal: 24, backgroundColor: colors.warmPage, borderTopWidth: 0 },
}));
