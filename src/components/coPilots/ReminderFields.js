import { useFieldArray, useFormState } from 'react-hook-form';
import { Platform } from 'react-native';
import { findById } from '../../domain/collections';
import { INTERVAL_MIN_RANGE, MAX_QUICK_PRESET_COUNT } from '../../domain/schemas/coPilot';
import { useAppState, useServices } from '../../hooks/useRuntime';
import { createReminderDraft } from '../../lib/forms/coPilotForm';
import { formatDuration } from '../../lib/text';
import { ReminderPreview } from '../notifications/ReminderPreview';
import { PhotoField } from '../photos/PhotoField';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import {
  Button,
  ChipMultiSelect,
  ExpandableRow,
  FormField,
  ListGroup,
  ListRow,
  Stepper,
  SwitchRow,
  TextField,
} from '../ui';

const MAX_REMINDER_COUNT = 5;

export function ReminderFields({ control, coPilot }) {
  const { random } = useServices();
  const photoPicker = usePhotoPicker();
  const presets = useAppState((state) => state.presets);
  const { errors } = useFormState({ control });
  const { fields, append, remove } = useFieldArray({ control, name: 'reminders', keyName: 'key' });

  function renderReminder(field, index) {
    const reminder = findById(coPilot.reminders, field.id) ?? field;
    const getProps = (fieldName) => ({ control, name: `reminders.${index}.${fieldName}` });
    return (
      <ExpandableRow
        key={field.key}
        icon={reminder.enabled ? 'notifications-outline' : 'notifications-off-outline'}
        tone={reminder.enabled ? 'primary' : 'neutral'}
        title={`Reminder ${index + 1}`}
        detail={reminder.enabled ? `Every ${formatDuration(reminder.intervalMin)}` : 'Off'}
        isInitiallyExpanded={field.text === ''}
        hasError={Boolean(errors.reminders?.[index])}
      >
        <ReminderPreview reminder={reminder} coPilot={coPilot} />
        <FormField {...getProps('enabled')} component={SwitchRow} title="Send this reminder" />
        <FormField
          {...getProps('intervalMin')}
          component={Stepper}
          label="Every"
          step={5}
          formatValue={formatDuration}
          {...INTERVAL_MIN_RANGE}
        />
        <FormField
          {...getProps('text')}
          component={TextField}
          label="Text"
          placeholder="Leave empty to see your total"
          multiline
        />
        <FormField
          {...getProps('quickPresetIds')}
          component={ChipMultiSelect}
          label="Quick buttons"
          hint={`Up to ${MAX_QUICK_PRESET_COUNT}, in the order you pick them.`}
          maxCount={MAX_QUICK_PRESET_COUNT}
          options={presets.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <FormField
          {...getProps('imageUri')}
          component={PhotoField}
          label={Platform.OS === 'android' ? 'Picture (shown inside the app)' : 'Picture'}
          picker={photoPicker}
        />
        <Button
          label="Remove reminder"
          variant="destructive"
          isCompact
          onPress={() => remove(index)}
        />
      </ExpandableRow>
    );
  }

  return (
    <ListGroup title="Reminders">
      {fields.map(renderReminder)}
      {fields.length < MAX_REMINDER_COUNT && (
        <ListRow
          icon="add"
          title="Add reminder"
          trailing={false}
          onPress={() => append(createReminderDraft(random.createId()), { shouldFocus: false })}
        />
      )}
      <FormField
        control={control}
        name="autoAdjust"
        component={SwitchRow}
        title="Auto-adjust"
        detail="After a red light, drink reminders wait longer"
      />
      <FormField
        control={control}
        name="backOnPaceEnabled"
        component={SwitchRow}
        title="Back on pace"
        detail="Tell me when the light turns green"
      />
    </ListGroup>
  );
}
