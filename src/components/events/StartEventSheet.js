import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { memo, useImperativeHandle } from 'react';
import { GUESS_RANGE } from '../../domain/schemas/event';
import { PastTimeField } from '../entries/PastTimeField';
import { Button, FormField, Sheet, Stepper, TextField } from '../ui';
import { CoPilotField } from './CoPilotField';
import { PlannedEndField } from './PlannedEndField';
import { useStartEventSheet } from './useStartEventSheet';

/** Open it with `ref.current.openSheet()`. Memoised, so that logging a drink does not render it. */
export const StartEventSheet = memo(function StartEventSheet({ ref }) {
  const { sheetRef, control, defaultTitle, openSheet, submitForm, createCoPilot, handleDismiss } =
    useStartEventSheet();
  useImperativeHandle(ref, () => ({ openSheet }));

  return (
    <Sheet
      sheetRef={sheetRef}
      title="Start event"
      onDismiss={handleDismiss}
      footer={<Button label="Start" haptic="success" onPress={submitForm} />}
    >
      <FormField
        control={control}
        name="title"
        component={TextField}
        label="Title"
        placeholder={defaultTitle}
        inputComponent={BottomSheetTextInput}
        returnKeyType="done"
      />
      <FormField
        control={control}
        name="coPilotId"
        component={CoPilotField}
        onCreate={createCoPilot}
      />
      <FormField
        control={control}
        name="startedAt"
        component={PastTimeField}
        label="Started"
        offsetsMinutes={[30, 60]}
      />
      <FormField control={control} name="plannedEndAt" component={PlannedEndField} />
      <FormField
        control={control}
        name="guessDrinks"
        component={Stepper}
        label="How many drinks do you expect? (optional)"
        emptyLabel="No guess"
        {...GUESS_RANGE}
      />
    </Sheet>
  );
});
