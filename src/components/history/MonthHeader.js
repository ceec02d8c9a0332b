import { sumBy } from '../../domain/collections';
import { useDrinkingDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { formatCount, formatDate, joinDetails } from '../../lib/text';
import { UnreadableNotice } from '../app/UnreadableNotice';
import { Column, SectionTitle } from '../ui';

export function MonthHeader({ month, events, unreadableKeys }) {
  const formatter = useFormatter();
  const isThisYear = month.slice(0, 4) === useDrinkingDate().slice(0, 4);
  const totals = joinDetails([
    formatCount(events.length, 'event'),
    formatter.formatAmount(sumBy(events, ({ grams }) => grams)),
  ]);
  return (
    <Column gap="sm">
      <SectionTitle
        title={formatDate(`${month}-01`, isThisYear ? 'MMMM' : 'MMM yyyy')}
        detail={events.length > 0 && totals}
      />
      <UnreadableNotice count={unreadableKeys.length} />
    </Column>
  );
}
