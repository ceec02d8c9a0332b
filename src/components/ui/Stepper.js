import { AccessibilityInfo, StyleSheet } from 'react-native';
import { clampNumber, parseDecimal, roundHalfUp } from '../../domain/numbers';
import { useFormatter } from '../../hooks/useFormatter';
import { fonts, sizes } from '../../theme/tokens';
import { IconButton } from './Button';
import { Field } from './Field';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TextBox } from './TextField';

function StepperFrame({ label, hint, error, canDecrease, canIncrease, onStep, children }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Row>
        <IconButton
          icon="remove"
          label={`Decrease: ${label}`}
          variant="tonal"
          disabled={!canDecrease}
          onPress={() => onStep(-1)}
          style={styles.button}
        />
        <Column isFlexible>{children}</Column>
        <IconButton
          icon="add"
          label={`Increase: ${label}`}
          variant="tonal"
          disabled={!canIncrease}
          onPress={() => onStep(1)}
          style={styles.button}
        />
      </Row>
    </Field>
  );
}

/** Steps a number. With `emptyLabel`, stepping below `min` gives null. */
export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
  emptyLabel,
  ...fieldProps
}) {
  function getNextValue(direction) {
    if (value === null) return min;
    if (value <= min && direction < 0) return null;
    return clampNumber(roundHalfUp(value + direction * step, 2), min, max);
  }

  function handleStep(direction) {
    const nextValue = getNextValue(direction);
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(
      nextValue === null ? emptyLabel : formatValue(nextValue),
    );
  }

  const canDecrease = emptyLabel ? value !== null : value > min;
  return (
    <StepperFrame
      {...fieldProps}
      canDecrease={canDecrease}
      canIncrease={value === null || value < max}
      onStep={handleStep}
    >
      <Text
        variant={value === null ? 'strong' : 'heading'}
        color={value === null ? 'foregroundTertiary' : 'foreground'}
        isCentered
      >
        {value === null ? emptyLabel : formatValue(value)}
      </Text>
    </StepperFrame>
  );
}

/** A stepper whose number can also be typed, so `value` is text. */
export function NumberField({ ref, value, onChange, min, max, step = 1, ...fieldProps }) {
  const { formatInput } = useFormatter();
  const number = parseDecimal(value).value ?? min;
  const handleStep = (direction) =>
    onChange(formatInput(clampNumber(number + direction * step, min, max)));
  return (
    <StepperFrame
      {...fieldProps}
      canDecrease={number > min}
      canIncrease={number < max}
      onStep={handleStep}
    >
      <TextBox
        ref={ref}
        label={fieldProps.label}
        value={value}
        onChange={onChange}
        hasError={Boolean(fieldProps.error)}
        inputMode="decimal"
        selectTextOnFocus
        style={styles.input}
      />
    </StepperFrame>
  );
}

const styles = StyleSheet.create({
  button: { width: 64, minHeight: sizes.control },
  input: { textAlign: 'center', fontFamily: fonts.bold, fontSize: 18 },
});
