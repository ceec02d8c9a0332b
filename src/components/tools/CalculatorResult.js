import { calculateAlcoholGrams, convertGramsToUnits, KCAL_PER_GRAM } from '../../domain/alcohol';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { describeServing } from '../../lib/entryText';
import { UNIT_LABELS } from '../../lib/labels';
import { Column, Divider, Figures, LeadCard, MainFigure, Text } from '../ui';

/** `drink` is undefined while the input is invalid. */
export function CalculatorResult({ drink, unitStandard }) {
  const formatter = useFormatter();
  const isNarrow = useIsNarrow();
  const grams = drink && calculateAlcoholGrams(drink);
  const formatIn = (standard) =>
    drink ? formatter.formatFixed(convertGramsToUnits(grams, standard)) : '–';
  const otherFigures = ['grams', 'uk', 'std_us', 'std_au']
    .filter((standard) => standard !== unitStandard)
    .map((standard) =>
      standard === 'grams'
        ? { value: `${formatIn(standard)} g`, label: 'alcohol' }
        : { value: formatIn(standard), label: UNIT_LABELS[standard].name },
    );

  return (
    <LeadCard gap="sm" aria-live="polite">
      <Column>
        <Text variant="eyebrow" color="foregroundSecondary">
          {drink ? describeServing(drink, formatter) : 'Check the numbers below'}
        </Text>
        <MainFigure value={formatIn(unitStandard)} unit={UNIT_LABELS[unitStandard].name} />
      </Column>
      <Divider />
      <Figures
        figures={[
          ...otherFigures,
          {
            value: drink ? formatter.formatNumber(grams * KCAL_PER_GRAM, 0) : '–',
            label: isNarrow ? 'kcal' : 'alcohol kcal',
          },
        ]}
      />
    </LeadCard>
  );
}
