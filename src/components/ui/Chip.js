import { createThemedStyles } from '../../theme/ThemeProvider';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Field } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `role` is 'button', 'radio' or 'checkbox'. */
export function Chip({
  label,
  icon,
  isSelected = false,
  role = 'button',
  textVariant = 'label',
  isFlexible,
  ...props
}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimaryContainer' : 'foregroundSecondary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected, isFlexible && styles.flexible]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant={textVariant} color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Picks one of `options` (`{ value, label, icon }[]`). */
export function ChipSelect({ options, value, onChange, isFlexible, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} gap="sm" canWrap>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isFlexible={isFlexible}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

/** Picks up to `maxCount` of `options`; `value` lists them in the order picked. */
export function ChipMultiSelect({ options, value, onChange, maxCount = Infinity, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      <Row gap="sm" canWrap>
        {options.map((option) => {
          const isSelected = value.includes(option.value);
          const toggledValue = isSelected
            ? value.filter((item) => item !== option.value)
            : [...value, option.value];
          return (
            <Chip
              key={option.value}
              role="checkbox"
              label={option.label}
              icon={isSelected ? 'checkmark' : 'add'}
              isSelected={isSelected}
              disabled={option.isDisabled || toggledValue.length > maxCount}
              onPress={() => onChange(toggledValue)}
            />
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
  },
  flexible: { flexGrow: 1, paddingHorizontal: spacing.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
