import { useState } from 'react';
import { TextInput } from 'react-native';
import { createThemedStyles, useColors } from '../../theme/ThemeProvider';
import { fonts, radii, sizes, spacing } from '../../theme/tokens';
import { Field } from './Field';

/** The bare input. Inside a sheet, `inputComponent` is BottomSheetTextInput. */
export function TextBox({
  label,
  onChange,
  hasError,
  inputComponent: Input = TextInput,
  style,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Input
      aria-label={label}
      onChangeText={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      placeholderTextColor={colors.foregroundTertiary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={1.6}
      style={[
        styles.box,
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

export function TextField({ label, hint, error, ...props }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox label={label} hasError={Boolean(error)} {...props} />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.card,
    color: colors.foreground,
    fontFamily: fonts.semiBold,
    fontSize: 16,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top', fontFamily: fonts.regular },
  focused: {
    borderColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.primary,
  },
  invalid: { borderColor: colors.paceRed, outlineColor: colors.paceRed },
}));
