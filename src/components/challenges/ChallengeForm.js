import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { TARGET_DAYS_RANGE } from '../../domain/schemas/activities';
import { useActions } from '../../hooks/useActions';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useServices } from '../../hooks/useRuntime';
import { createNumberField } from '../../lib/fieldSchemas';
import { formatCount } from '../../lib/text';
import { TIME_ERROR_MESSAGES } from '../../lib/timeErrors';
import { Button, Card, Chip, Column, DateTimeField, FormField, Grid, NumberField } from '../ui';

const LENGTH_OPTIONS = [1, 3, 7, 14, 30, 90].map((dayCount) => ({
  value: String(dayCount),
  label: formatCount(dayCount, 'day'),
}));

const challengeFormSchema = z.object({
  targetDays: createNumberField({
    ...TARGET_DAYS_RANGE,
    isInteger: true,
    rangeMessage: 'Pick between 1 and 365 days',
  }),
  startDate: z.string().nullable(),
});

function LengthField(props) {
  return (
    <Column gap="sm">
      <NumberField label="Length in days" {...TARGET_DAYS_RANGE} {...props} />
      <Grid
        role="radiogroup"
        aria-label="Common lengths"
        items={LENGTH_OPTIONS}
        columnCount={3}
        renderItem={({ value, label }) => (
          <Chip
            role="radio"
            isFlexible
            label={label}
            isSelected={value === props.value}
            onPress={() => props.onChange(value)}
          />
        )}
      />
    </Column>
  );
}

export function ChallengeForm({ previousChallenge }) {
  const actions = useActions();
  const { clock } = useServices();
  const runExclusive = useExclusiveTask();
  const schema = challengeFormSchema.refine(
    ({ startDate }) => startDate === null || Date.parse(startDate) <= clock.getNow(),
    { path: ['startDate'], error: TIME_ERROR_MESSAGES.time_in_future },
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { targetDays: String(previousChallenge?.targetDays ?? 7), startDate: null },
  });
  return (
    <Card gap="lg">
      <FormField control={control} name="targetDays" component={LengthField} />
      <FormField
        control={control}
        name="startDate"
        component={DateTimeField}
        label="Counting from"
      />
      <Button
        label={previousChallenge ? 'Start again' : 'Start challenge'}
        icon="leaf"
        haptic="success"
        onPress={() => runExclusive(handleSubmit((values) => actions.startChallenge(values)))}
      />
    </Card>
  );
}
