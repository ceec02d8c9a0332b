import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function FieldError({ message }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start" role="alert" accessible>
      <Icon name="alert-circle" size={18} color="paceRed" />
      <Text variant="label" color="paceRed">
        {message}
      </Text>
    </Row>
  );
}

/** The label, hint and error message around a control. */
export function Field({ label, hint, error, children }) {
  return (
    <Column gap="sm">
      {label && (
        <Text variant="label" color="foregroundSecondary">
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {hint && (
        <Text variant="caption" color="foregroundTertiary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** Connects `component`, which takes `value`, `onChange`, `error` and `ref`, to a form field. */
export function FormField({ control, name, component: Component, ...props }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Component
      ref={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
