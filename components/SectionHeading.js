import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

export default function SectionHeading({ title, caption }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {caption && <AppText variant="caption">{caption}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 4 },
});
