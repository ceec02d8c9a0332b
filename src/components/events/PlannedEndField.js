import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';
import { createTimestamp, getMinutesSince } from '../../domain/dates';
import { getNextOccurrence } from '../../domain/events';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { formatDuration } from '../../lib/text';
import { DateTimeDialog, Field, FieldButton, IconButton, Row } from '../ui';

const SUGGESTED_DURATION_HOURS = 4;

export function PlannedEndField({ value, onChange }) {
  const { formatTime } = useFormatter();
  const now = useServices().clock.getNow();
  const [isPicking, setIsPicking] = useState(false);
  const remainingText =
    value &&
    `in ${formatDuration(Math.ceil(getMinutesSince(createTimestamp(now), Date.parse(value))))}`;

  return (
    <Field label="Planned end (optional)">
      <Row gap="xs">
        <FieldButton
          label="Planned end"
          icon="moon-outline"
          text={value ? formatTime(value) : 'No set time'}
          detail={remainingText}
          onPress={() => setIsPicking(true)}
        />
        {value && (
          <IconButton icon="close" label="Clear the planned end" onPress={() => onChange(null)} />
        )}
      </Row>
      {isPicking && (
        <DateTimeDialog
          title="Planned end"
          mode="time"
          initialTime={
            value ? new Date(value) : startOfHour(addHours(now, SUGGESTED_DURATION_HOURS))
          }
          onPick={(time) => onChange(createTimestamp(getNextOccurrence(time, now)))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
