import { getDrinkingDate, getWallClockTime } from '../domain/dates';
import { sumGrams } from '../domain/entries';
import { getLimitGrams } from '../domain/pace';
import { formatDate } from './text';

/** Returns "4.5 of 8 units". */
export function describeTotalOfLimit({ event, entries }, formatter) {
  return `${formatter.formatUnits(sumGrams(entries))} of ${formatter.formatPlanAmount(getLimitGrams(event.coPilotSnapshot))}`;
}

function getDayPart(hours) {
  if (hours < 6 || hours >= 17) return 'evening';
  return hours < 12 ? 'morning' : 'afternoon';
}

export function getGreeting(now) {
  return `Good ${getDayPart(now.getHours())}`;
}

/** Returns "Friday evening", also after midnight. */
export function getDefaultTitle(timestamp) {
  return `${formatDate(getDrinkingDate(timestamp), 'EEEE')} ${getDayPart(getWallClockTime(timestamp).getHours())}`;
}
