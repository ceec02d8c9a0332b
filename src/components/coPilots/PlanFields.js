import { GRAMS_PER_UNIT, UNIT_STANDARDS } from '../../domain/alcohol';
import { calculateMinutesToAllow, getLimitGrams } from '../../domain/pace';
import { ALLOWANCE_RANGE, LIMIT_RANGE, PACE_RANGE } from '../../domain/schemas/coPilot';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppState, useSettings } from '../../hooks/useRuntime';
import { describePaceInBeers, describePlan } from '../../lib/coPilotText';
import { createFormatter } from '../../lib/formatter';
import { formatDuration } from '../../lib/text';
import { PlanAxes } from '../charts/PlanAxes';
import { FormField, LeadCard, Stepper, Text } from '../ui';

const MIN_CHART_MINUTES = 180;

function PlanPreview({ coPilot }) {
  const formatter = useFormatter();
  const { unitStandard } = useSettings();
  const limitMinutes = Math.round(calculateMinutesToAllow(coPilot, coPilot.limitUnits));
  const limitText = formatter.formatPlanAmount(getLimitGrams(coPilot));
  const sentence =
    limitMinutes > 0
      ? `It takes ${formatDuration(limitMinutes)} to reach your limit of ${limitText}.`
      : `Your whole limit of ${limitText} is allowed from the start.`;
  return (
    <LeadCard tone="green" gap="xs">
      <Text variant="subheading">{describePaceInBeers(coPilot, unitStandard)}</Text>
      <Text variant="detail" color="foregroundSecondary">
        {sentence}
      </Text>
      <PlanAxes
        coPilot={coPilot}
        totalMinutes={Math.max(MIN_CHART_MINUTES, limitMinutes * 1.3)}
        maxUnits={coPilot.limitUnits}
        firstTickMinutes={0}
        formatTick={(minutes) => (minutes === 0 ? 'Start' : formatDuration(minutes))}
        height={108}
        summary={`Plan chart: ${describePlan(coPilot, formatter)}`}
      />
    </LeadCard>
  );
}

export function PlanFields({ control, coPilot }) {
  // The numbers are in the co-pilot's own unit, which may differ from the current setting.
  const unitStandard = UNIT_STANDARDS.find(
    (standard) => GRAMS_PER_UNIT[standard] === coPilot.gramsPerUnit,
  );
  const formatter = createFormatter({
    locale: useAppState((state) => state.locale),
    settings: { unitStandard },
  });
  const stepperProps = {
    control,
    component: Stepper,
    formatValue: (units) => formatter.formatPlanAmount(units * coPilot.gramsPerUnit),
  };
  return (
    <>
      <PlanPreview coPilot={coPilot} />
      <FormField
        {...stepperProps}
        name="paceUnitsPerHour"
        label="Pace per hour"
        step={0.1}
        {...PACE_RANGE}
      />
      <FormField
        {...stepperProps}
        name="startAllowanceUnits"
        label="Allowance at the start"
        step={0.5}
        {...ALLOWANCE_RANGE}
      />
      <FormField {...stepperProps} name="limitUnits" label="Limit" step={0.5} {...LIMIT_RANGE} />
    </>
  );
}
