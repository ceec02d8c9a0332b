import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { PLACEHOLDER_NAMES } from '../../domain/schemas/webhook';
import {
  Chip,
  Column,
  ExpandableRow,
  FormField,
  Grid,
  ListGroup,
  SegmentedControl,
  TextField,
} from '../ui';

const METHOD_OPTIONS = ['POST', 'GET'].map((method) => ({ value: method, label: method }));

/** A text field with chips that insert a placeholder at the cursor. */
export function TemplateField({ hasChips = true, ...props }) {
  const { value, onChange } = props;
  const [selection, setSelection] = useState(null);

  function insertPlaceholder(name) {
    const placeholder = `{{${name}}}`;
    const { start, end } = selection ?? { start: value.length, end: value.length };
    onChange(value.slice(0, start) + placeholder + value.slice(end));
    setSelection({ start: start + placeholder.length, end: start + placeholder.length });
  }

  return (
    <Column gap="sm">
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
        {...props}
      />
      {hasChips && (
        <Grid
          items={PLACEHOLDER_NAMES}
          columnCount={3}
          renderItem={(name) => (
            <Chip
              isFlexible
              label={`+ ${name}`}
              aria-label={`Insert ${name}`}
              onPress={() => insertPlaceholder(name)}
            />
          )}
        />
      )}
    </Column>
  );
}

export function RequestFields({ control }) {
  const method = useWatch({ control, name: 'method' });
  const { errors } = useFormState({ control });
  return (
    <ListGroup>
      <ExpandableRow
        icon="code-slash-outline"
        tone="neutral"
        title="Change the message"
        detail="Method, template and placeholders"
        hasError={Boolean(errors.bodyTemplate)}
      >
        <FormField
          control={control}
          name="method"
          component={SegmentedControl}
          label="Method"
          hint={method === 'GET' ? 'A GET has no body, so put placeholders in the URL.' : null}
          options={METHOD_OPTIONS}
        />
        {method === 'POST' && (
          <FormField
            control={control}
            name="bodyTemplate"
            component={TemplateField}
            label="Body template"
            multiline
            style={styles.template}
          />
        )}
      </ExpandableRow>
    </ListGroup>
  );
}

const styles = StyleSheet.create({ template: { minHeight: 150 } });
