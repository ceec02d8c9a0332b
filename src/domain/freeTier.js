export const FREE_LIMITS = { coPilots: 3, presets: 8, webhooks: Infinity };
export const FREE_THEMES = ['amber', 'sky'];

export function isThemeAvailable(theme, premium) {
  return premium || FREE_THEMES.includes(theme);
}

/** A lapse shows the default theme and leaves the stored choice for a later restore. */
export function getEffectiveTheme(theme, premium) {
  return isThemeAvailable(theme, premium) ? theme : FREE_THEMES[0];
}

/** `listName` is a key of FREE_LIMITS. */
export function canAddItem(state, listName) {
  return state.premium || state[listName].length < FREE_LIMITS[listName];
}
