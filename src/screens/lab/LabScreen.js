import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { BacCard } from '../../components/lab/BacCard';
import {
  Button,
  Card,
  ChipSelect,
  FormField,
  IntroCard,
  ListGroup,
  Notice,
  Screen,
  SegmentedControl,
  StackHeader,
  Stepper,
  SwitchRow,
  TextField,
} from '../../components/ui';
import { isBacEnabled } from '../../domain/bac';
import { BODY_WATER_R_RANGE } from '../../domain/schemas/settings';
import { useActions } from '../../hooks/useActions';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useRuntime';
import { getLabFormValues, KG_PER_WEIGHT_UNIT, labFormSchema } from '../../lib/forms/labForm';

const WEIGHT_UNIT_OPTIONS = Object.keys(KG_PER_WEIGHT_UNIT).map((unit) => ({
  value: unit,
  label: unit,
}));
const FACTOR_OPTIONS = [
  { value: 0.55, label: 'Typical woman' },
  { value: 0.68, label: 'Typical man' },
];

export function LabScreen() {
  const actions = useActions();
  const formatter = useFormatter();
  const settings = useSettings();
  const { form } = useEditorForm({
    schema: labFormSchema,
    defaultValues: getLabFormValues(settings, formatter),
  });
  const { control } = form;
  const isSwitchedOn = useWatch({ control, name: 'labBacOn' });

  /** A typed number keeps its digits in the new unit; the stored weight is converted. */
  function changeWeightUnit(weightUnit) {
    const getStoredText = (unit) =>
      getLabFormValues({ ...settings, weightUnit: unit }, formatter).weight;
    const values = form.getValues();
    if (values.weight === getStoredText(values.weightUnit)) {
      form.setValue('weight', getStoredText(weightUnit));
    }
    form.setValue('weightUnit', weightUnit, { shouldDirty: true });
  }

  // The screen stays open after saving, because it shows the result.
  const saveSettings = form.handleSubmit(async (changes) => {
    if (!(await actions.updateSettings(changes)).ok) return;
    form.reset(form.getValues());
    Keyboard.dismiss();
  });

  return (
    <Screen
      header={<StackHeader title="Lab" />}
      footer={form.formState.isDirty && <Button label="Save" onPress={saveSettings} />}
    >
      {isBacEnabled(settings) ? (
        <BacCard />
      ) : (
        <IntroCard
          tone="neutral"
          mood="surprised"
          title="Experiments"
          message="Rough ideas for the curious. They’re off until you switch them on."
        />
      )}
      <ListGroup>
        <FormField
          control={control}
          name="labBacOn"
          component={SwitchRow}
          icon="flask-outline"
          title="Blood alcohol estimate"
          detail="Needs your body weight"
        />
      </ListGroup>
      {isSwitchedOn && (
        <Card>
          <FormField
            control={control}
            name="weight"
            component={TextField}
            label="Body weight"
            inputMode="decimal"
          />
          <FormField
            control={control}
            name="weightUnit"
            component={SegmentedControl}
            options={WEIGHT_UNIT_OPTIONS}
            onChange={changeWeightUnit}
          />
          <FormField
            control={control}
            name="bodyWaterR"
            component={Stepper}
            label="Body-water factor"
            hint="How widely alcohol spreads in your body: about 0.55 for women and 0.68 for men. More muscle raises it, and more fat lowers it."
            step={0.01}
            formatValue={(factor) => formatter.formatFixed(factor, 2)}
            {...BODY_WATER_R_RANGE}
          />
          <FormField
            control={control}
            name="bodyWaterR"
            component={ChipSelect}
            options={FACTOR_OPTIONS}
            isFlexible
          />
        </Card>
      )}
      <Notice
        tone="yellow"
        icon="warning-outline"
        title="An estimate, not a measurement"
        message="The Widmark formula can be far off. Food, medicines and your own body all change the real figure. Never use it to decide about driving."
      />
    </Screen>
  );
}
