import { THEME_COLORS } from './themeColors';

/** Pace colours mean the same in every theme, so they depend only on the mode. */
const MODE_COLORS = {
  light: {
    mode: 'light',
    paceGreen: '#1B6A40',
    paceGreenContainer: '#DCF2E4',
    paceYellow: '#6B5A00',
    paceYellowContainer: '#FFF6C2',
    paceRed: '#B8281F',
    paceRedContainer: '#FBE3E0',
    water: '#1F4F8A',
    waterContainer: '#E7F0FB',
    cardShadow: '0 1px 6px rgba(40, 30, 15, 0.05)',
    floatingShadow: '0 6px 20px rgba(40, 30, 15, 0.14)',
  },
  dark: {
    mode: 'dark',
    paceGreen: '#52DB8A',
    paceGreenContainer: '#17382A',
    paceYellow: '#FFD83D',
    paceYellowContainer: '#3D3512',
    paceRed: '#FF7A73',
    paceRedContainer: '#4A1F27',
    water: '#62A0E8',
    waterContainer: '#1B2A42',
    cardShadow: '0 1px 6px rgba(0, 0, 0, 0.2)',
    floatingShadow: '0 6px 20px rgba(0, 0, 0, 0.5)',
  },
};

/** Indexed as `PALETTES[theme][mode][role]`. */
export const PALETTES = Object.fromEntries(
  Object.entries(THEME_COLORS).map(([theme, { light, dark }]) => [
    theme,
    { light: { ...light, ...MODE_COLORS.light }, dark: { ...dark, ...MODE_COLORS.dark } },
  ]),
);

/** The background and foreground roles of each tone that tinted components accept. */
export const TONE_ROLES = {
  primary: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  neutral: { container: 'cardInset', content: 'foregroundSecondary' },
  green: { container: 'paceGreenContainer', content: 'paceGreen' },
  yellow: { container: 'paceYellowContainer', content: 'paceYellow' },
  red: { container: 'paceRedContainer', content: 'paceRed' },
  water: { container: 'waterContainer', content: 'water' },
};
