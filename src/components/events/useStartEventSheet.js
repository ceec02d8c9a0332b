import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { findById } from '../../domain/collections';
import { DEFAULT_CO_PILOT, listCoPilots } from '../../domain/coPilots';
import { createTimestamp, MS_PER_MINUTE } from '../../domain/dates';
import { useActions } from '../../hooks/useActions';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useItemCreator } from '../../hooks/useItemCreator';
import { useAppState, useRuntime, useServices } from '../../hooks/useRuntime';
import { getDefaultTitle } from '../../lib/eventText';
import { createStartEventSchema } from '../../lib/forms/eventForms';

// A sheet closed by accident reopens with its values within this time.
const DRAFT_TIMEOUT_MS = 15 * MS_PER_MINUTE;

const EMPTY_VALUES = {
  title: '',
  coPilotId: DEFAULT_CO_PILOT.id,
  startedAt: null,
  plannedEndAt: null,
  guessDrinks: null,
};

export function useStartEventSheet() {
  const actions = useActions();
  const openCoPilotCreator = useItemCreator('coPilots', 'CoPilotEditor');
  const { store } = useRuntime();
  const { clock } = useServices();
  const runExclusive = useExclusiveTask();
  const defaultTitle = useAppState(({ now }) => getDefaultTitle(createTimestamp(now)));
  const form = useForm({
    resolver: zodResolver(createStartEventSchema(clock)),
    defaultValues: EMPTY_VALUES,
  });
  const sheetRef = useRef(null);
  const draftExpiryRef = useRef(0);
  const isCreatingCoPilotRef = useRef(false);

  function openSheet() {
    const { coPilots, settings } = store.getState();
    const allCoPilots = listCoPilots(coPilots);
    if (
      clock.getNow() > draftExpiryRef.current ||
      !findById(allCoPilots, form.getValues('coPilotId'))
    ) {
      form.reset({
        ...EMPTY_VALUES,
        coPilotId: (findById(allCoPilots, settings.lastCoPilotId) ?? DEFAULT_CO_PILOT).id,
      });
    }
    draftExpiryRef.current = clock.getNow().getTime() + DRAFT_TIMEOUT_MS;
    sheetRef.current.present();
  }

  async function startEvent(values) {
    // A second tap can arrive while the sheet is closing.
    if (store.getState().activeRecord) return;
    if (!(await actions.startEvent({ ...values, title: values.title || defaultTitle })).ok) return;
    draftExpiryRef.current = 0;
    Keyboard.dismiss();
    sheetRef.current.dismiss();
  }

  function createCoPilot() {
    isCreatingCoPilotRef.current = true;
    sheetRef.current.dismiss();
  }

  /** Navigates only after the sheet has closed, and reopens it with the new co-pilot selected. */
  function handleDismiss() {
    if (!isCreatingCoPilotRef.current) return;
    isCreatingCoPilotRef.current = false;
    openCoPilotCreator((newCoPilot) => {
      if (newCoPilot) form.setValue('coPilotId', newCoPilot.id);
      sheetRef.current.present();
    });
  }

  return {
    sheetRef,
    control: form.control,
    defaultTitle,
    openSheet,
    createCoPilot,
    handleDismiss,
    submitForm: () => runExclusive(form.handleSubmit(startEvent)),
  };
}
