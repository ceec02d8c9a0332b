import { findById } from '../../domain/collections';
import { getLimitGrams } from '../../domain/pace';
import { useCoPilots } from '../../hooks/useCoPilots';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useRuntime';
import { describePaceInBeers, describePlan } from '../../lib/coPilotText';
import { Cat, Column, Row, SelectField, Text } from '../ui';

const NEW_OPTION = { value: 'new', label: 'New co-pilot…' };

export function CoPilotField({ value, onChange, onCreate }) {
  const formatter = useFormatter();
  const { unitStandard } = useSettings();
  const coPilots = useCoPilots();
  const selectedCoPilot = findById(coPilots, value);
  const options = coPilots.map((coPilot) => ({
    value: coPilot.id,
    label: `${coPilot.name} (limit ${formatter.formatPlanUnits(getLimitGrams(coPilot))})`,
  }));

  return (
    <SelectField
      label="Co-pilot"
      options={[...options, NEW_OPTION]}
      value={value}
      onChange={(id) => (id === NEW_OPTION.value ? onCreate() : onChange(id))}
    >
      <Row gap="sm">
        <Cat mood="happy" size={48} />
        <Column isFlexible>
          <Text variant="subheading" numberOfLines={1}>
            {selectedCoPilot.name}
          </Text>
          <Text variant="caption" color="foregroundSecondary">
            {describePlan(selectedCoPilot, formatter)}
          </Text>
          <Text variant="caption" color="foregroundSecondary">
            {describePaceInBeers(selectedCoPilot, unitStandard)}
          </Text>
        </Column>
      </Row>
    </SelectField>
  );
}
