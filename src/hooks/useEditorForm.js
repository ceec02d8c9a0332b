import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useConfirm } from './useConfirm';
import { useExclusiveTask } from './useExclusiveTask';

const DISCARD_PROMPT = {
  title: 'Discard your changes?',
  message: 'What you’ve entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * A form screen that asks before unsaved edits are discarded. `saveValues(values)` returns an action
 * result; when that is ok, `closeScreen` runs, which by default goes back.
 */
export function useEditorForm({ schema, defaultValues, saveValues, closeScreen }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const runExclusive = useExclusiveTask();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const isFinishedRef = useRef(false);

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (isFinishedRef.current || (await requestConfirmation(DISCARD_PROMPT))) {
      navigation.dispatch(data.action);
    }
  });

  async function runAndClose(runAction, close = navigation.goBack) {
    // A second tap can arrive while the screen is animating out.
    if (isFinishedRef.current) return;
    const { ok, fieldError } = await runAction();
    if (fieldError) form.setError(fieldError.name, fieldError);
    if (!ok) return;
    isFinishedRef.current = true;
    close();
  }

  /** Validates the form, then passes its values to `handleValues` in place of `saveValues`. */
  function submitWith(handleValues, close) {
    return runExclusive(
      form.handleSubmit((values) => runAndClose(() => handleValues(values), close)),
    );
  }

  return {
    form,
    submitWith,
    submitForm: () => submitWith(saveValues, closeScreen),

    async confirmDeletion(prompt, runAction) {
      if (await requestConfirmation({ confirmLabel: 'Delete', isDestructive: true, ...prompt })) {
        await runAndClose(runAction);
      }
    },
  };
}
