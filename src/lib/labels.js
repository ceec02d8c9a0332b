export const UNIT_LABELS = {
  uk: { name: 'UK units', singular: 'unit', plural: 'units', short: 'u' },
  std_us: { name: 'US drinks', singular: 'US drink', plural: 'US drinks', short: 'std' },
  std_au: { name: 'AU drinks', singular: 'AU drink', plural: 'AU drinks', short: 'std' },
  grams: { name: 'grams', singular: 'gram', plural: 'grams', short: 'g' },
};

export const UNIT_STANDARD_OPTIONS = [
  {
    value: 'uk',
    label: 'UK units',
    description: '8 g of alcohol. A single spirit is one.',
    icon: 'beer-outline',
  },
  {
    value: 'std_us',
    label: 'US standard drinks',
    description: '14 g of alcohol. A 12 fl oz beer is one.',
    icon: 'pint-outline',
  },
  {
    value: 'std_au',
    label: 'Australian standard drinks',
    description: '10 g of alcohol. About a 30 ml nip.',
    icon: 'wine-outline',
  },
  {
    value: 'grams',
    label: 'Grams',
    description: 'Pure alcohol, the same everywhere.',
    icon: 'flask-outline',
  },
];

export const VOLUME_UNIT_LABELS = { ml: 'ml', cl: 'cl', fl_oz: 'fl oz', pint: 'pint' };

export const VOLUME_UNIT_OPTIONS = Object.entries(VOLUME_UNIT_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export const TONE_OPTIONS = [
  {
    value: 'supportive',
    label: 'Supportive',
    description: '“A bit ahead of the plan. A short break gets us back on course.”',
    icon: 'heart-outline',
  },
  {
    value: 'neutral',
    label: 'Neutral',
    description: '“You are ahead of your pace. Green in 53 min.”',
    icon: 'reader-outline',
  },
  {
    value: 'shaming',
    label: 'Shaming',
    description: '“Another one? I have nine lives. You don’t.”',
    icon: 'flame-outline',
  },
];

export const MODE_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export const THEME_LABELS = {
  amber: 'Amber',
  sky: 'Sky',
  plum: 'Plum',
  lagoon: 'Lagoon',
  blossom: 'Blossom',
  tuxedo: 'Tuxedo',
};

export const ENTRY_TYPE_LABELS = {
  drink: { label: 'Drink', icon: 'wine-outline' },
  water: { label: 'Water', icon: 'water-outline' },
  food: { label: 'Food', icon: 'restaurant-outline' },
  note: { label: 'Note', icon: 'chatbubble-ellipses-outline' },
  photo: { label: 'Photo', icon: 'camera-outline' },
  transport: { label: 'Transport', icon: 'bus-outline' },
};

export const RATING_LABELS = {
  fun: 'Fun',
  company: 'Company',
  venue: 'Venue',
  nextMorning: 'Next morning',
};

export const PACE_STATUS_LABELS = {
  green: 'Green',
  yellow: 'Yellow',
  red: 'Red',
  overLimit: 'Over your limit',
};
