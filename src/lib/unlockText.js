import { FREE_LIMITS, FREE_THEMES } from '../domain/freeTier';

export const UNLOCK_REASONS = {
  presets: `The free version holds ${FREE_LIMITS.presets} presets, and yours are all in use.`,
  coPilots: `The free version holds ${FREE_LIMITS.coPilots} co-pilots of your own, and yours are all in use.`,
  themes: `The free version has ${FREE_THEMES.length} themes. This one comes with the unlock.`,
  stickers: 'The cat stickers come with the unlock.',
};
