import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Footer from '../../components/Footer';

export default function ResultFooter({
  isChecking,
  hasVerdict,
  onAddToPantry,
  onRecheck,
  onShare,
}) {
  return (
    <Footer style={styles.footer}>
      <Button
        label="Add to pantry"
        icon="add"
        variant={hasVerdict ? 'primary' : 'tinted'}
        disabled={isChecking}
        onPress={onAddToPantry}
        style={styles.mainButton}
      />
      {hasVerdict && (
        <>
          <Button
            size="stacked"
            variant="tinted"
            icon="refresh"
            label="Recheck"
            onPress={onRecheck}
            style={styles.sideButton}
          />
          <Button
            size="stacked"
            variant="tinted"
            icon="share-outline"
            label="Share"
            onPress={onShare}
            style={styles.sideButton}
          />
        </>
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap' },
  mainButton: { flexGrow: 8, gap: 4, paddingHorizontal: 6 },
  sideButton: { flexGrow: 1, minWidth: 58 },
});
