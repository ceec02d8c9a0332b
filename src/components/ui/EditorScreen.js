import { useFormState } from 'react-hook-form';
import { Button, IconButton } from './Button';
import { FieldError } from './Field';
import { Screen, StackHeader } from './Screen';

/** A form with a pinned save button. `onDelete` adds a delete button to the header. */
export function EditorScreen({
  form,
  title,
  saveLabel = 'Save',
  onSave,
  onDelete,
  footer,
  children,
}) {
  const { errors } = useFormState({ control: form.control });
  return (
    <Screen
      gap="lg"
      header={
        <StackHeader title={title}>
          {onDelete && (
            <IconButton
              icon="trash-outline"
              label="Delete this"
              color="paceRed"
              onPress={onDelete}
            />
          )}
        </StackHeader>
      }
      footer={
        <>
          {/* The invalid field may be scrolled out of view. */}
          {Object.keys(errors).length > 0 && (
            <FieldError message="Not saved. Check the red message" />
          )}
          {footer}
          <Button label={saveLabel} onPress={onSave} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
