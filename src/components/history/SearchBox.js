import { StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../domain/schemas/common';
import { sizes, spacing } from '../../theme/tokens';
import { Icon, IconButton, TextBox } from '../ui';

export function SearchBox({ label, value, onChange }) {
  return (
    <View style={styles.frame}>
      <TextBox
        label={label}
        placeholder={label}
        value={value}
        onChange={onChange}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search-outline" size={20} color="foregroundTertiary" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="foregroundTertiary"
          onPress={() => onChange('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  input: { paddingLeft: sizes.target - 4, paddingRight: sizes.target },
  icon: { pointerEvents: 'none', position: 'absolute', left: spacing.lg - 2 },
  clearButton: { position: 'absolute', right: 0 },
});
