import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

// The cat keeps its own colours in every theme.
const INK = '#3B2412';
const LEATHER = '#6B4226';

function InkLine({ path }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={INK}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function OpenEye({ x, radius = 5 }) {
  return (
    <>
      <Ellipse cx={x} cy={71} rx={radius} ry={radius + 1.2} fill={INK} />
      <Circle cx={x + 1.6} cy={68.6} r={radius / 2.8} fill="#FFFFFF" />
    </>
  );
}

const SMILE = 'M60 85q-4 8-11 3M60 85q4 8 11 3';
const HEART = 'c-10-7-9-14-4-14q3 0 4 3q1-3 4-3c5 0 6 7-4 14z';

const FACES = {
  happy: <InkLine path={`M35 74q7-9 14 0M71 74q7-9 14 0${SMILE}`} />,
  attentive: (
    <>
      <OpenEye x={42} />
      <OpenEye x={78} />
      <InkLine path={SMILE} />
    </>
  ),
  concerned: (
    <>
      <OpenEye x={42} />
      <OpenEye x={78} />
      <InkLine path="M33 63l14-4M87 63l-14-4M60 86v4M51 96q9-10 18 0" />
    </>
  ),
  asleep: <InkLine path="M35 70q7 8 14 0M71 70q7 8 14 0M60 86q-3 5-7 3M60 86q3 5 7 3" />,
  winking: (
    <>
      <OpenEye x={42} />
      <InkLine path={`M85 67l-13 5 13 3${SMILE}`} />
    </>
  ),
  loving: (
    <>
      <Path d={`M42 79${HEART}M78 79${HEART}`} fill="#E5484D" />
      <InkLine path={SMILE} />
    </>
  ),
  laughing: (
    <>
      <Path d="M49 89h22q-1 14-11 14t-11-14z" fill="#8C2F2B" />
      <InkLine path="M35 66l13 5-13 5M85 66l-13 5 13 5M48 89h24" />
    </>
  ),
  surprised: (
    <>
      <OpenEye x={42} radius={7} />
      <OpenEye x={78} radius={7} />
      <Ellipse cx={60} cy={96} rx={5} ry={6} fill={INK} />
    </>
  ),
  unimpressed: (
    <>
      <Path d="M38 69a5 6 0 0 0 10 0zM74 69a5 6 0 0 0 10 0z" fill={INK} />
      <InkLine path="M33 68h17M70 68h17M60 86v5M52 93l16-2" />
    </>
  ),
};

/** The cat's head in a 120 by 120 coordinate space, for use inside an Svg. */
export function CatHead({ mood }) {
  return (
    <G>
      <Path d="M14 56Q10 24 18 10q4-3 8 0l26 20zM106 56q4-32-4-46-4-3-8 0L68 30z" fill="#E8923A" />
      <Path d="M21 40q-1-13 2-21l16 12zM99 40q1-13-2-21L81 31z" fill="#F8C2AE" />
      <Path d="M60 24c32 0 51 20 51 46s-22 39-51 39S9 96 9 70s19-46 51-46z" fill="#F2A54E" />
      <Ellipse cx={60} cy={90} rx={25} ry={17} fill="#FFF1DC" />
      <Path d="M14 50q46-20 92 0l-5-9Q60 24 19 41z" fill={LEATHER} />
      {[27, 63].map((x) => (
        <Rect
          key={x}
          x={x}
          y={28}
          width={30}
          height={25}
          rx={12}
          fill="#BFE3F2"
          stroke={LEATHER}
          strokeWidth={4.5}
        />
      ))}
      <Path d="M35 42l7-7M71 42l7-7" stroke="#FFFFFF" strokeWidth={3} strokeLinecap="round" />
      <Path d="M55 80h10q1 1-4 6h-2q-5-5-4-6z" fill="#D9695F" />
      {FACES[mood]}
      <Path
        d="M27 83L6 80M28 90L9 94M93 83l21-3M92 90l19 4"
        stroke="#B9742B"
        strokeWidth={2}
        strokeLinecap="round"
      />
    </G>
  );
}

export function Cat({ mood = 'attentive', size = 56 }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <CatHead mood={mood} />
      </Svg>
    </View>
  );
}
