import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { createTimestamp, getDrinkingDate, MS_PER_MINUTE } from '../../domain/dates';
import { useServices } from '../../hooks/useRuntime';
import { formatDuration } from '../../lib/text';
import { Column, DateTimeField, FieldError, SegmentedControl } from '../ui';

/** Offers now (null), `offsetsMinutes` before now, or any other timestamp. */
export function PastTimeField({ label, offsetsMinutes, value, onChange, error }) {
  const { clock } = useServices();
  const [selection, setSelection] = useState(value ? 'other' : 'now');
  const options = [
    { value: 'now', label: 'Now' },
    ...offsetsMinutes.map((minutes) => ({
      value: minutes,
      label: `${formatDuration(minutes)} ago`,
    })),
    { value: 'other', label: 'Other' },
  ];

  function handleSelection(nextSelection) {
    setSelection(nextSelection);
    if (nextSelection === 'now') onChange(null);
    else if (nextSelection !== 'other') {
      onChange(createTimestamp(clock.getNow() - nextSelection * MS_PER_MINUTE));
    }
  }

  function handlePick(timestamp, mode) {
    // Picking 23:30 at 00:15 means the evening that has just passed.
    const isNextEvening =
      mode === 'time' &&
      getDrinkingDate(timestamp) > getDrinkingDate(createTimestamp(clock.getNow()));
    onChange(isNextEvening ? createTimestamp(subDays(new Date(timestamp), 1)) : timestamp);
  }

  return (
    <Column gap="sm">
      <SegmentedControl
        label={label}
        options={options}
        value={selection}
        onChange={handleSelection}
      />
      {selection === 'other' && (
        <DateTimeField label={label} isLabelHidden value={value} onChange={handlePick} />
      )}
      <FieldError message={error} />
    </Column>
  );
}
