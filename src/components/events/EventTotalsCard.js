import { calculateGreenRatio } from '../../domain/pace';
import { summarizeEvent } from '../../domain/summaries';
import { useFormatter } from '../../hooks/useFormatter';
import { formatDuration, formatRatio } from '../../lib/text';
import { PaceChart } from '../charts/PaceChart';
import { Card, Figures } from '../ui';

export function EventTotalsCard({ record }) {
  const formatter = useFormatter();
  const { grams, drinkCount, durationMinutes, segments } = summarizeEvent(record);
  return (
    <Card gap="sm">
      <Figures
        figures={[
          { value: formatter.formatUnits(grams), label: formatter.unitLabels.plural },
          { value: drinkCount, label: drinkCount === 1 ? 'drink' : 'drinks' },
          { value: formatDuration(durationMinutes), label: 'duration' },
          { value: formatRatio(calculateGreenRatio(segments)), label: 'on pace' },
        ]}
      />
      <PaceChart record={record} />
    </Card>
  );
}
