const GOLD = '#FFC83D';
const RED = '#E5484D';
const BLUE = '#4DA3F0';
const PURPLE = '#9B6BDF';
const BLACK = '#2B2F3D';
const WHITE = '#FFFFFF';

const buildSparkle = (x, y) =>
  `M${x} ${y - 11}q1.5 9.5 11 11q-9.5 1.5-11 11q-1.5-9.5-11-11q9.5-1.5 11-11z`;
const buildHeart = (x, y) => `M${x} ${y}c-16-11-14-22-6-22q4 0 6 5q2-5 6-5c8 0 10 11-6 22z`;
const buildDot = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

/**
 * Each sticker is the cat in a mood under extra `layers` of SVG paths, in the cat's coordinates.
 * The keys are stored in entries and backups, so they must not change.
 */
export const STICKERS = {
  party: {
    label: 'Party cat',
    mood: 'laughing',
    layers: [
      { path: 'M43 27L62-12 79 27q-18-6-36 0z', fill: PURPLE },
      { path: 'M50 15l19-10M58 22l15-7', stroke: WHITE },
      { path: buildDot(62, -12, 6) + buildDot(-4, 30, 4) + buildDot(124, 62, 4), fill: GOLD },
      { path: 'M-6 56l7 4M118 28l8-5M36-4l4 6M88-6l-4 7', stroke: RED },
    ],
  },
  royal: {
    label: 'Royal cat',
    mood: 'happy',
    layers: [
      { path: 'M39 26L33-4l16 12 11-20 11 20 16-12-6 30q-21-6-42 0z', fill: GOLD },
      {
        path:
          buildDot(60, 12, 4.5) +
          buildDot(33, -5, 3.5) +
          buildDot(60, -13, 3.5) +
          buildDot(87, -5, 3.5),
        fill: RED,
      },
    ],
  },
  cool: {
    label: 'Cool cat',
    mood: 'attentive',
    layers: [
      { path: 'M16 59h88v6h-6q-1 17-18 17-15 0-17-15h-6q-2 15-17 15-17 0-18-17h-6z', fill: BLACK },
      { path: 'M31 72l7-7M72 72l7-7', stroke: WHITE },
      { path: buildSparkle(120, 50), fill: GOLD },
    ],
  },
  love: {
    label: 'Smitten cat',
    mood: 'loving',
    layers: [{ path: buildHeart(60, 14) + buildHeart(119, 40) + buildHeart(0, 116), fill: RED }],
  },
  water: {
    label: 'Hydrated cat',
    mood: 'winking',
    layers: [
      { path: 'M108 96l6-32h12', stroke: RED },
      { path: 'M88 78h38l-5 44h-28z', fill: '#CFE8FA' },
      { path: 'M92 91h30l-3.5 28h-23z', fill: BLUE },
    ],
  },
  pizza: {
    label: 'Pizza cat',
    mood: 'surprised',
    layers: [
      { path: 'M72 104l44-24q12 20 2 42z', fill: GOLD },
      { path: 'M114 78q14 22 2 46l8 1q13-26-2-51z', fill: '#B9742B' },
      { path: buildDot(106, 96, 4.5) + buildDot(108, 111, 4) + buildDot(92, 103, 3.5), fill: RED },
    ],
  },
  sleepy: {
    label: 'Sleepy cat',
    mood: 'asleep',
    layers: [
      { path: 'M52-14a17 17 0 1 0 20 22 14 14 0 0 1-20-22z', fill: GOLD },
      { path: 'M110 20h11l-11 12h11M115-6h15l-15 17h15', stroke: PURPLE },
    ],
  },
  angel: {
    label: 'Angel cat',
    mood: 'happy',
    layers: [
      { path: 'M35 0a25 7 0 1 0 50 0a25 7 0 1 0-50 0z', stroke: GOLD },
      { path: 'M26 112Q-8 122-14 92q18-2 40 20zM94 112q34 10 40-20-18-2-40 20z', fill: '#BFE3F2' },
    ],
  },
  judge: {
    label: 'Judgemental cat',
    mood: 'unimpressed',
    layers: [
      { path: `${buildDot(79, 70, 14)}M92 76q16 20 6 40`, stroke: '#8A6410' },
      { path: `M60 114l-22-10v20zM60 114l22-10v20z${buildDot(60, 114, 5)}`, fill: PURPLE },
    ],
  },
  champion: {
    label: 'Champion cat',
    mood: 'laughing',
    layers: [
      { path: 'M92 84h-7q0 14 11 14M122 84h7q0 14-11 14', stroke: GOLD },
      {
        path: `M92 78h30q0 24-11 28v9h8v8H95v-8h8v-9q-11-4-11-28z${buildSparkle(60, 4)}${buildSparkle(-2, 40)}`,
        fill: GOLD,
      },
      { path: 'M104 88l4-3v14', stroke: BLACK },
    ],
  },
  taxi: {
    label: 'Taxi cat',
    mood: 'attentive',
    layers: [
      { path: 'M36 116l8-16h10v-5h12v5h10l8 16q10 0 10 11H26q0-11 10-11z', fill: GOLD },
      {
        path: `M47 104h26l5 11H42z${buildDot(41, 126, 5.5)}${buildDot(79, 126, 5.5)}`,
        fill: BLACK,
      },
      { path: 'M4 116h14M-2 124h18', stroke: BLUE },
    ],
  },
  music: {
    label: 'Music cat',
    mood: 'asleep',
    layers: [
      { path: 'M5 62C0-12 120-12 115 62', stroke: RED },
      { path: 'M14 54v36q-18 0-18-18t18-18zM106 54v36q18 0 18-18t-18-18z', fill: RED },
      { path: `M122 16V-10l11 5v6l-7-3v18z${buildDot(120, 16, 6)}`, fill: BLUE },
    ],
  },
};

export const STICKER_IDS = Object.keys(STICKERS);
