import { StyleSheet, View } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../constants/limits';
import { useTheme } from '../hooks/useTheme';
import Icon from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';

export default function SearchField({ label, value, onChangeText, ...textFieldProps }) {
  const { colors } = useTheme();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      inputStyle={styles.input}
      leading={
        <View style={styles.icon}>
          <Icon name="search" color={colors.secondary} />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear text"
            variant="plain"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: 13 },
  input: { paddingHorizontal: 8 },
});
