import { GRAMS_PER_UNIT } from '../../domain/alcohol';
import { useActions } from '../../hooks/useActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useRuntime';
import { ExpandableRow, Stepper, SwitchRow } from '../ui';

const SUGGESTED_GOAL_UNITS = { uk: 14, std_us: 7, std_au: 10, grams: 100 };

export function WeeklyGoalRow() {
  const actions = useActions();
  const formatter = useFormatter();
  const { weeklyGoalGrams, unitStandard } = useSettings();
  const gramsPerUnit = GRAMS_PER_UNIT[unitStandard];
  const step = unitStandard === 'grams' ? 10 : 1;
  const saveGoal = (units) =>
    actions.updateSettings({ weeklyGoalGrams: units === null ? null : units * gramsPerUnit });
  return (
    <ExpandableRow
      icon="flag-outline"
      title="Weekly goal"
      detail={
        weeklyGoalGrams ? `No more than ${formatter.formatPlanAmount(weeklyGoalGrams)}` : 'Not set'
      }
    >
      <SwitchRow
        title="Use a weekly goal"
        value={weeklyGoalGrams !== null}
        onChange={(isOn) => saveGoal(isOn ? SUGGESTED_GOAL_UNITS[unitStandard] : null)}
      />
      {weeklyGoalGrams !== null && (
        <Stepper
          label="At most"
          min={step}
          max={60 * step}
          step={step}
          value={Math.max(step, Math.round(weeklyGoalGrams / gramsPerUnit))}
          formatValue={(units) => formatter.formatPlanAmount(units * gramsPerUnit)}
          onChange={saveGoal}
        />
      )}
    </ExpandableRow>
  );
}
