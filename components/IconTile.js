import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'teal', size = 44, isRound = false }) {
  const { text, fill } = useTheme().tints[tone];
  const borderRadius = isRound ? size / 2 : size * 0.32;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: fill }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
