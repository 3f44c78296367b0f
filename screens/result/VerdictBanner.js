import { ActivityIndicator, Animated, View } from 'react-native';
import AppText from '../../components/AppText';
import HeaderExtension from '../../components/HeaderExtension';
import Icon from '../../components/Icon';
import { RADII } from '../../constants/theme';
import { isOpenRecall } from '../../domain/recall';
import { useEntranceStyle } from '../../hooks/useAnimation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { formatCount } from '../../utils/format';

const MAX_DISPLAY_TITLE_LENGTH = 15;

// Only a verdict is red or green. Waiting is grey, so that it cannot be mistaken for green.
export const VERDICT_STYLES = {
  checking: { gradientName: 'grey', title: 'Checking', summary: 'Looking through recall reports' },
  red: { gradientName: 'red', icon: 'warning', title: 'Recalled' },
  green: {
    gradientName: 'green',
    icon: 'checkmark-circle',
    title: 'No recall found',
    summary: 'We found no report with this barcode',
  },
  failed: {
    gradientName: 'grey',
    icon: 'help-circle',
    title: "Couldn't check – retry",
    summary: 'This didn’t use a scan',
  },
  needsConnection: {
    gradientName: 'grey',
    icon: 'cloud-offline',
    title: 'Needs a connection',
    summary: 'This didn’t use a scan',
  },
};

function summarizeRecalls(recalls, isStoreLabel) {
  const subject = isStoreLabel ? 'this item number' : 'this barcode';
  if (recalls.length === 0) return `A recall lists ${subject}`;
  const openCount = recalls.filter(isOpenRecall).length;
  const count = openCount || recalls.length;
  const noun = openCount > 0 ? 'open recall' : 'closed recall';
  return `${formatCount(count, noun)} ${count === 1 ? 'lists' : 'list'} ${subject}`;
}

export default function VerdictBanner({ outcome, recalls, isStoreLabel, gradient }) {
  const styles = useStyles();
  const { onDark } = useTheme().colors;
  const {
    icon,
    title,
    summary = summarizeRecalls(recalls, isStoreLabel),
  } = VERDICT_STYLES[outcome];
  const entranceStyle = useEntranceStyle('scale', 0.6, 1);
  useAnnouncement(`${title}. ${summary}`);

  return (
    <HeaderExtension gradient={gradient}>
      <View style={styles.row}>
        <Animated.View style={[styles.iconTile, entranceStyle]}>
          {icon ? (
            <Icon name={icon} size={34} color={onDark} />
          ) : (
            <ActivityIndicator color={onDark} />
          )}
        </Animated.View>
        <View style={styles.text}>
          <AppText
            role="heading"
            variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
            color={onDark}
          >
            {title}
          </AppText>
          <AppText variant="medium" color={onDark}>
            {summary}
          </AppText>
        </View>
      </View>
    </HeaderExtension>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 4 },
  iconTile: {
    width: 62,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.onDarkOverlay,
  },
  text: { flex: 1 },
}));
