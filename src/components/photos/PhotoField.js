import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { PhoneSettingsButton } from '../app/PhoneSettingsButton';
import { Button, Field, IconButton, Notice, Row } from '../ui';
import { Photo } from './Photo';

/** `picker` comes from `usePhotoPicker`, and `value` is a file name or null. */
export function PhotoField({ picker, label, error, value, onChange }) {
  const runExclusive = useExclusiveTask();

  const selectPhoto = (source) =>
    runExclusive(async () => {
      const fileName = await picker.pickPhoto(source);
      if (fileName) onChange(fileName);
    });

  return (
    <Field label={label} error={error}>
      {value && <Photo fileName={value} label={label} height={170} />}
      <Row gap="sm">
        {!picker.isCameraDenied && (
          <Button
            label="Camera"
            icon="camera-outline"
            variant="outlined"
            isCompact
            isFlexible
            onPress={() => selectPhoto('camera')}
          />
        )}
        <Button
          label="Library"
          icon="images-outline"
          variant="outlined"
          isCompact
          isFlexible
          onPress={() => selectPhoto('library')}
        />
        {value && (
          <IconButton
            icon="trash-outline"
            label="Remove photo"
            variant="outlined"
            color="paceRed"
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {picker.isCameraDenied && (
        <Notice
          tone="neutral"
          icon="camera-outline"
          message="The camera is hidden because Purrpace isn’t allowed to use it."
        >
          <PhoneSettingsButton />
        </Notice>
      )}
    </Field>
  );
}
