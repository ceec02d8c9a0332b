import { calculateMean, groupBy } from '../domain/collections';
import { getMonth } from '../domain/dates';
import { roundHalfUp } from '../domain/numbers';
import { calculateGreenRatio } from '../domain/pace';
import { isDryDay } from '../domain/stats';
import { formatDate, formatRatio } from './text';

export function formatPeriod(range, dates) {
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (range === 'year') return firstDate.slice(0, 4);
  if (range === 'month') return formatDate(firstDate, 'MMM yyyy');
  return `${formatDate(firstDate, getMonth(firstDate) === getMonth(lastDate) ? 'd' : 'd MMM')}–${formatDate(lastDate, 'd MMM')}`;
}

/** Returns `{ label, icon, tone }`, or null when there is no previous period to compare with. */
export function describeChange({ grams, previousGrams }, { range, offset }, formatter) {
  if (previousGrams === null) return null;
  const reference = offset === 0 ? `this time last ${range}` : `the ${range} before`;
  const changeGrams = Math.abs(grams - previousGrams);
  if (roundHalfUp(formatter.convertToUnits(changeGrams)) === 0) {
    return { label: `Same as ${reference}`, icon: 'remove', tone: 'neutral' };
  }
  const amount = formatter.formatUnits(changeGrams);
  return grams < previousGrams
    ? { label: `${amount} less than ${reference}`, icon: 'arrow-down', tone: 'green' }
    : { label: `${amount} more than ${reference}`, icon: 'arrow-up', tone: 'neutral' };
}

function getDayLabel(date, range) {
  if (range === 'week') return formatDate(date, 'EEEEE');
  const dayNumber = Number(date.slice(8));
  return dayNumber % 7 === 1 ? String(dayNumber) : '';
}

/** A year has one group per month, and a week or month one group per event. */
function groupEvents({ events, days }, range) {
  if (range !== 'year') {
    const labelStep = Math.ceil(events.length / 10);
    return events.map((event, index) => ({
      label: index % labelStep === 0 ? formatDate(event.date, range === 'week' ? 'EEE' : 'd') : '',
      name: event.title,
      events: [event],
    }));
  }
  return days
    .filter(({ date }) => date.endsWith('-01'))
    .map(({ date }) => ({
      label: formatDate(date, 'MMMMM'),
      name: formatDate(date, 'MMMM'),
      events: events.filter((event) => getMonth(event.date) === getMonth(date)),
    }));
}

/** A year shows each month's average over the days that were tracked. */
export function listDailyBars({ days }, period, formatter) {
  if (period.range !== 'year') {
    return days.map((day) => ({
      label: getDayLabel(day.date, period.range),
      value: formatter.convertToUnits(day.grams),
      isDry: isDryDay(day, period),
      description: `${formatDate(day.date, 'EEE d MMM')}: ${formatter.formatAmount(day.grams)}`,
    }));
  }
  return [...groupBy(days, ({ date }) => getMonth(date)).values()].map((monthDays) => {
    const trackedDays = monthDays.filter(
      ({ date, grams }) => grams > 0 || (date >= period.firstDate && date <= period.today),
    );
    const grams = calculateMean(trackedDays, (day) => day.grams);
    const { date } = monthDays[0];
    return {
      label: formatDate(date, 'MMMMM'),
      value: formatter.convertToUnits(grams),
      description: `${formatDate(date, 'MMMM')}: ${formatter.formatAmount(grams)} a day`,
    };
  });
}

export function listEventBars(stats, { range }, formatter) {
  return groupEvents(stats, range).map(({ label, name, events }) => {
    const grams = calculateMean(events, (event) => event.grams);
    const amount = formatter.formatAmount(grams) + (range === 'year' ? ' an event' : '');
    return {
      label,
      value: formatter.convertToUnits(grams),
      description: `${name}: ${events.length > 0 ? amount : 'no events'}`,
    };
  });
}

export function listComplianceBars(stats, { range }) {
  return groupEvents(stats, range).map(({ label, name, events }) => {
    const ratio = calculateGreenRatio(events.flatMap(({ segments }) => segments));
    return {
      label,
      value: (ratio ?? 0) * 100,
      description: `${name}: ${ratio === null ? 'no time out' : `${formatRatio(ratio)} on pace`}`,
    };
  });
}
