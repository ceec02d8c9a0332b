import { useState } from 'react';
import { Platform } from 'react-native';
import {
  createTimestamp,
  getCalendarDate,
  getWallClockTime,
  replaceWallClockTime,
} from '../../domain/dates';
import { useCalendarDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppState, useServices } from '../../hooks/useRuntime';
import { formatRelativeDate } from '../../lib/text';
import { useColors } from '../../theme/ThemeProvider';
import { Button } from './Button';
import { Field } from './Field';
import { FieldButton } from './FieldButton';
import { Row } from './Layout';
import { Dialog } from './Modal';

function AndroidPickerDialog({ mode, initialTime, onPick, onClose }) {
  const { DateTimePicker } = useServices();
  const is24Hour = useAppState((state) => state.locale.uses24HourClock);
  // The native dialog resets whenever one of these props changes identity.
  const [stableProps] = useState({
    value: initialTime,
    onDismiss: onClose,
    onValueChange(_, time) {
      onClose();
      onPick(time);
    },
  });
  return <DateTimePicker mode={mode} is24Hour={is24Hour} {...stableProps} />;
}

function WheelPickerDialog({ title, mode, initialTime, onPick, onClose }) {
  const { DateTimePicker } = useServices();
  const colors = useColors();
  const [time, setTime] = useState(initialTime);
  const [isVisible, setIsVisible] = useState(true);

  function handleDone() {
    setIsVisible(false);
    onPick(time);
  }

  return (
    <Dialog
      isVisible={isVisible}
      title={title}
      onCancel={() => setIsVisible(false)}
      onHidden={onClose}
    >
      <DateTimePicker
        mode={mode}
        display="spinner"
        themeVariant={colors.mode}
        value={time}
        onValueChange={(_, nextTime) => setTime(nextTime)}
      />
      <Button label="Done" onPress={handleDone} />
    </Dialog>
  );
}

/** Mount it to open it. `mode` is 'date' or 'time'; `initialTime` and the picked value are Dates. */
export const DateTimeDialog = Platform.OS === 'android' ? AndroidPickerDialog : WheelPickerDialog;

/** Edits a timestamp. A null `value` reads "Now". */
export function DateTimeField({ label, isLabelHidden, error, value, onChange }) {
  const { clock } = useServices();
  const { formatTime } = useFormatter();
  const today = useCalendarDate();
  const [openMode, setOpenMode] = useState(null);
  const timestamp = value ?? createTimestamp(clock.getNow());
  return (
    <Field label={isLabelHidden ? null : label} error={error}>
      <Row gap="sm">
        <FieldButton
          label={`${label}, date`}
          icon="calendar-outline"
          text={formatRelativeDate(getCalendarDate(timestamp), today)}
          onPress={() => setOpenMode('date')}
        />
        <FieldButton
          label={`${label}, time`}
          icon="time-outline"
          text={value ? formatTime(value) : 'Now'}
          onPress={() => setOpenMode('time')}
        />
      </Row>
      {openMode && (
        <DateTimeDialog
          title={label}
          mode={openMode}
          initialTime={getWallClockTime(timestamp)}
          onPick={(time) => onChange(replaceWallClockTime(timestamp, time), openMode)}
          onClose={() => setOpenMode(null)}
        />
      )}
    </Field>
  );
}
