import { calculateAlcoholGrams } from '../../src/domain/alcohol';
import { findById, sumBy } from '../../src/domain/collections';
import { BUILT_IN_CO_PILOTS } from '../../src/domain/coPilots';
import { createTimestamp, MS_PER_MINUTE } from '../../src/domain/dates';
import { createEntry, getPresetEntryValues, sumGrams } from '../../src/domain/entries';
import { createEvent } from '../../src/domain/events';
import { getLimitGrams } from '../../src/domain/pace';
import { createSeededPresets } from '../../src/domain/seedData';
import { TRANSPORT_NAMES } from '../../src/lib/servings';
import { createSeededRandom } from '../random.fake';

const OCCASIONS = {
  weekday: [
    ['Quiz night', 'pub-night'],
    ['Work drinks', 'slow-and-steady'],
    ['Date night', 'dinner'],
    ['Book club', 'dinner'],
    ['Five-a-side pint', 'just-the-one'],
    ['Café Olé with Zoë', 'dinner'],
  ],
  friday: [
    ['Friday pub', 'pub-night'],
    ['Leaving do', 'pub-night'],
    ['Karaoke', 'pub-night'],
  ],
  saturday: [
    ['Sam’s birthday', 'pub-night'],
    ['Gig at the Albert', 'pub-night'],
    ['House party', 'long-haul'],
    ['Family dinner', 'dinner'],
  ],
  sunday: [
    ['Sunday roast', 'dinner'],
    ['Match day', 'pub-night'],
  ],
};
const DAY_KINDS = ['sunday', 'weekday', 'weekday', 'weekday', 'weekday', 'friday', 'saturday'];
const EVENT_WEIGHTS = { weekday: 55, friday: 200, saturday: 130, sunday: 65 };
const NOTES = [
  'Came second by one point. Robbed.',
  'Walked home along the river.',
  'Switched to water at ten and was glad of it.',
  'Priya’s story about the goat.',
];

function createEventRecord({ random, presets }, date) {
  const dayKind = DAY_KINDS[new Date(date).getUTCDay()];
  const [title, coPilotId] = random.pickItem(OCCASIONS[dayKind]);
  const coPilot = findById(BUILT_IN_CO_PILOTS, coPilotId);
  const startMs =
    new Date(`${date}T${dayKind === 'sunday' ? 13 : 18}:00`).getTime() +
    random.getInteger(0, 8) * 15 * MS_PER_MINUTE;
  const getTime = (minutes) => createTimestamp(startMs + minutes * MS_PER_MINUTE);
  const event = createEvent({
    id: random.createId(),
    title,
    coPilot,
    startedAt: getTime(0),
    guessDrinks: random.getBoolean(30) ? random.getInteger(2, 4) : null,
  });

  const entries = [];
  const addEntry = (values, minutes) =>
    entries.push(
      createEntry({
        ...values,
        id: random.createId(),
        eventId: event.id,
        at: getTime(minutes),
        updatedAt: getTime(minutes),
      }),
    );
  const plannedGrams = getLimitGrams(coPilot) * (random.getBoolean(14) ? 1.4 : 1);
  let minutes = random.getInteger(2, 12);
  let drink = coPilotId === 'dinner' ? presets.wine : presets.beer;
  while (sumGrams(entries) + calculateAlcoholGrams(drink) <= plannedGrams) {
    addEntry(drink, minutes);
    if (random.getBoolean(65)) addEntry(presets.water, minutes + 25);
    if (random.getBoolean(30)) addEntry(presets.food, minutes + 30);
    minutes += random.getInteger(35, 80);
    drink = random.pickItem([drink, drink, drink, presets.spirit]);
  }
  if (random.getBoolean(40)) {
    addEntry({ type: 'transport', name: random.pickItem(TRANSPORT_NAMES) }, minutes);
  }

  const getRating = () => random.getInteger(3, 5);
  const review = {
    ratings: {
      fun: getRating(),
      company: getRating(),
      venue: getRating(),
      nextMorning: random.getBoolean(60) ? getRating() : null,
    },
    notes: random.getBoolean(35) ? random.pickItem(NOTES) : '',
    coverUri: random.getBoolean(15) ? `${random.createId()}.jpg` : null,
  };
  return {
    event: {
      ...event,
      ...review,
      state: 'landed',
      endedAt: getTime(minutes),
      updatedAt: getTime(minutes),
    },
    entries,
  };
}

function createSingleEntries({ random, presets }, date, entryCount) {
  return Array.from({ length: entryCount }, (_, index) => {
    const isDrink = index === entryCount - 1 && random.getBoolean(8);
    const at = createTimestamp(
      new Date(`${date}T07:30`).getTime() +
        ((index * 630) / entryCount + random.getInteger(0, 40)) * MS_PER_MINUTE,
    );
    const values = isDrink
      ? presets.wine
      : { ...presets.water, volumeMl: random.pickItem([250, 250, 330]) };
    return createEntry({ ...values, id: random.createId(), eventId: null, at, updatedAt: at });
  });
}

/** Generates exactly `eventCount` landed events and `entryCount` entries on `dates`. */
export function generateHistory({ seed, dates, eventCount, entryCount }) {
  const random = createSeededRandom(seed);
  const [beer, wine, spirit, water, food] = createSeededPresets('uk').map(getPresetEntryValues);
  const generator = { random, presets: { beer, wine, spirit, water, food } };

  const records = dates
    .map((date) => ({
      date,
      score: random.getInteger(0, EVENT_WEIGHTS[DAY_KINDS[new Date(date).getUTCDay()]] * 100),
    }))
    .sort((first, second) => second.score - first.score)
    .slice(0, eventCount)
    .map(({ date }) => createEventRecord(generator, date));

  let remainingCount = entryCount - sumBy(records, ({ entries }) => entries.length);
  const singleEntries = dates.flatMap((date, index) => {
    const remainingDayCount = dates.length - index;
    const count =
      Math.round(remainingCount / remainingDayCount) +
      (remainingDayCount > 5 ? random.getInteger(-2, 2) : 0);
    remainingCount -= count;
    return createSingleEntries(generator, date, count);
  });
  return { records, singleEntries };
}
