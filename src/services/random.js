import { randomUUID } from 'expo-crypto';

export const random = {
  createId: () => randomUUID(),

  /** Returns an integer from `min` to `max` inclusive. */
  getInteger: (min, max) => min + Math.floor(Math.random() * (max - min + 1)),
};
