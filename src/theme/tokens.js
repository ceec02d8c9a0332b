export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { small: 10, field: 14, card: 20, leadCard: 26, round: 999 };

export const sizes = {
  target: 48,
  control: 52,
  primaryButton: 58,
  tabBar: 64,
  maxContentWidth: 560,
};

export const fonts = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
};

const TABULAR = ['tabular-nums'];

export const typography = {
  hero: {
    fontFamily: fonts.extraBold,
    fontSize: 54,
    lineHeight: 60,
    letterSpacing: -1.6,
    fontVariant: TABULAR,
  },
  display: { fontFamily: fonts.extraBold, fontSize: 38, lineHeight: 44, letterSpacing: -1 },
  title: { fontFamily: fonts.extraBold, fontSize: 27, lineHeight: 33, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  figure: {
    fontFamily: fonts.bold,
    fontSize: 19,
    lineHeight: 24,
    letterSpacing: -0.4,
    fontVariant: TABULAR,
  },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
  small: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
};

export const lampColors = {
  red: '#FF6259',
  yellow: '#FFD83D',
  green: '#3DD47E',
  housing: '#10131B',
};

/** Appends `opacity` (0-1) to a six-digit hex colour. */
export function applyOpacity(hexColor, opacity) {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
