import { calculateAverageRating } from '../domain/events';
import { summarizeEvent } from '../domain/summaries';
import { formatDate, formatDuration } from './text';

export const SHARE_FIELD_OPTIONS = [
  { value: 'title', label: 'Title' },
  { value: 'date', label: 'Date' },
  { value: 'duration', label: 'Duration' },
  { value: 'units', label: 'Units' },
  { value: 'drinkCount', label: 'Drink count' },
  { value: 'ratings', label: 'Ratings' },
  { value: 'photo', label: 'Photo' },
  { value: 'notes', label: 'Notes' },
];

/** Returns the fields that the event has a value for. */
export function listAvailableFields(event) {
  const isMissing = {
    ratings: calculateAverageRating(event.ratings) === null,
    photo: !event.coverUri,
    notes: event.notes === '',
  };
  return SHARE_FIELD_OPTIONS.map(({ value }) => value).filter((field) => !isMissing[field]);
}

/** Returns only what `fields` allow, so that the card cannot draw a hidden or derived value. */
export function getShareCardContent(record, fields, formatter) {
  const { title, date, grams, drinkCount, durationMinutes, ratings, coverUri } =
    summarizeEvent(record);
  const getValueIfEnabled = (field, value) => (fields.includes(field) ? value : null);
  const { name: standardName, plural } = formatter.unitLabels;
  const gramsCaption =
    standardName === 'grams'
      ? 'of pure alcohol'
      : `${formatter.formatNumber(grams, 0)} g of alcohol`;
  const hourlyFigure = durationMinutes >= 60 && {
    value: formatter.formatUnits((grams / durationMinutes) * 60),
    label: `${plural} an hour`,
  };

  const [mainFigure, ...figures] = [
    getValueIfEnabled('units', {
      value: formatter.formatUnits(grams),
      label: standardName,
      caption: gramsCaption,
    }),
    getValueIfEnabled('drinkCount', {
      value: drinkCount,
      label: drinkCount === 1 ? 'drink' : 'drinks',
    }),
    getValueIfEnabled('duration', { value: formatDuration(durationMinutes), label: 'duration' }),
    getValueIfEnabled('units', getValueIfEnabled('duration', hourlyFigure)),
  ].filter(Boolean);

  return {
    title: getValueIfEnabled('title', title),
    date: getValueIfEnabled('date', formatDate(date, 'd MMMM yyyy')),
    mainFigure,
    figures,
    ratings: getValueIfEnabled('ratings', ratings),
    photoUri: getValueIfEnabled('photo', coverUri),
    notes: getValueIfEnabled('notes', record.event.notes),
  };
}
