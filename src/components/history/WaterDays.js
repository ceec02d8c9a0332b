import { useState } from 'react';
import { formatCount } from '../../lib/text';
import { Button, Column } from '../ui';
import { DayRow } from './DayRow';

/** A month's days with only water, collapsed so that they do not bury its events. */
export function WaterDays({ days, onOpenDay }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column gap="sm">
      <Button
        label={`${formatCount(days.length, 'day')} of water entries`}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        variant="plain"
        isCompact
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        days.map((day) => <DayRow key={day.date} day={day} onPress={() => onOpenDay(day)} />)}
    </Column>
  );
}
