import pLimit from 'p-limit';
import {
  achievementSchema,
  challengeSchema,
  hydrationTargetSchema,
} from '../domain/schemas/activities';
import { idSchema } from '../domain/schemas/common';
import { photoCandidateSchema } from '../domain/schemas/photoCandidate';
import { createDayRepository } from './dayRepository';
import { createEventRepository } from './eventRepository';
import { createHistoryIndex } from './historyIndex';
import { createJsonStore } from './jsonStore';
import { createListRepository } from './listRepository';
import { createStateRepository } from './stateRepository';
import { createSummaryCache } from './summaryCache';
import { createSummaryRepository } from './summaryRepository';

/** Every repository write must run inside a task passed to `enqueueWrite`. */
export function createStorage({ keyValueStore, logger }) {
  const enqueueWrite = pLimit(1);
  const jsonStore = createJsonStore({ keyValueStore, logger });
  const historyIndex = createHistoryIndex(jsonStore);
  const summaryCache = createSummaryCache({ jsonStore, enqueueWrite, logger });
  const events = createEventRepository({ jsonStore, historyIndex, summaryCache });
  const days = createDayRepository({ jsonStore, historyIndex, summaryCache });

  return {
    enqueueWrite,
    jsonStore,
    historyIndex,
    summaryCache,
    events,
    days,
    summaries: createSummaryRepository({ historyIndex, summaryCache, events, days }),
    state: createStateRepository(jsonStore),
    achievements: createListRepository(jsonStore, {
      key: 'achievements',
      itemSchema: achievementSchema,
    }),
    challenges: createListRepository(jsonStore, { key: 'challenges', itemSchema: challengeSchema }),
    hydrationTargets: createListRepository(jsonStore, {
      key: 'hydrationTargets',
      itemSchema: hydrationTargetSchema,
    }),
    handledActionKeys: createListRepository(jsonStore, {
      key: 'handledActionKeys',
      itemSchema: idSchema,
      isDerived: true,
    }),
    photoCandidates: createListRepository(jsonStore, {
      key: 'photoCandidates',
      itemSchema: photoCandidateSchema,
      isDerived: true,
    }),
  };
}
