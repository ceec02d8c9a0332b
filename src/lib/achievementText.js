export const ACHIEVEMENT_GROUP_LABELS = {
  plan: 'Keeping to the plan',
  water: 'Water',
  dry: 'Dry days',
  reflection: 'Looking back',
};

export const ACHIEVEMENT_TEXT = {
  within_limit: {
    name: 'Smooth landing',
    icon: 'airplane',
    goal: 'Land an event within your limit',
  },
  fortune_teller: {
    name: 'Fortune teller',
    icon: 'sparkles',
    goal: 'Guess your drink count exactly',
  },
  all_green: {
    name: 'Clear skies',
    icon: 'sunny',
    goal: 'Stay green for a whole event of an hour or more',
  },
  on_time: { name: 'On schedule', icon: 'time', goal: 'Land by your planned end' },
  alcohol_free: {
    name: 'Glider',
    icon: 'paper-plane',
    goal: 'Spend an event of an hour or more alcohol-free',
  },
  with_food: { name: 'In-flight meal', icon: 'restaurant', goal: 'Eat something during an event' },
  matched_water: {
    name: 'One for one',
    icon: 'swap-horizontal',
    goal: 'Have at least as many waters as drinks in an event',
  },
  three_waters: { name: 'Water bowl', icon: 'pint', goal: 'Have three waters in one event' },
  hydration_1: { name: 'First splash', icon: 'water', goal: 'Reach your daily water target' },
  hydration_3: {
    name: 'Steady stream',
    icon: 'rainy',
    goal: 'Reach your water target 3 days running',
  },
  hydration_7: {
    name: 'Go with the flow',
    icon: 'boat',
    goal: 'Reach your water target 7 days running',
  },
  hydration_30: { name: 'Catfish', icon: 'fish', goal: 'Reach your water target 30 days running' },
  dry_3: { name: 'Catnap', icon: 'moon', goal: 'Have 3 dry days in a row' },
  dry_7: { name: 'Quiet week', icon: 'cafe', goal: 'Have 7 dry days in a row' },
  dry_14: { name: 'Fresh fortnight', icon: 'flower', goal: 'Have 14 dry days in a row' },
  dry_45_of_60: { name: 'Mostly sunny', icon: 'partly-sunny', goal: 'Have 45 dry days out of 60' },
  sober_1: { name: 'First paw', icon: 'paw', goal: 'Win a sober challenge' },
  sober_7: { name: 'Clear week', icon: 'leaf', goal: 'Win a 7-day sober challenge' },
  sober_30: { name: 'Clear month', icon: 'medal', goal: 'Win a 30-day sober challenge' },
  sober_90: { name: 'Clear season', icon: 'trophy', goal: 'Win a 90-day sober challenge' },
  sober_365: { name: 'Round the sun', icon: 'planet', goal: 'Win a 365-day sober challenge' },
  rated: { name: 'Critic', icon: 'star', goal: 'Rate an event’s fun, company and venue' },
  morning_rated: { name: 'Morning report', icon: 'alarm', goal: 'Rate the morning after' },
  with_notes: { name: 'Logbook', icon: 'book', goal: 'Write notes on an event' },
};
