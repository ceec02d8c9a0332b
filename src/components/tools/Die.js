import { Circle, Path, Svg, Text as SvgText } from 'react-native-svg';
import { useColors } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/tokens';

/** The outline and edges of each solid in a 100 by 100 space, and the baseline of its number. */
export const DIE_SHAPES = {
  4: { outline: 'M50 6L96 88H4z', edges: '', textY: 72 },
  6: { outline: 'M24 8h52q16 0 16 16v52q0 16-16 16H24Q8 92 8 76V24Q8 8 24 8z', edges: '' },
  8: { outline: 'M50 4l40 23v46L50 96 10 73V27z', edges: 'M50 4l40 69H10z', textY: 62 },
  10: {
    outline: 'M50 4l44 38v20L50 96 6 62V42z',
    edges: 'M50 4l27 56-27 16-27-16zM77 60l17 2M23 60L6 62M50 76v20',
    textY: 60,
  },
  12: {
    outline: 'M50 4l27 9 17 23v28L77 87l-27 9-27-9L6 64V36l17-23z',
    edges: 'M50 20l29 21-11 34H32L21 41zM50 20V4M79 41l15-5M68 75l9 12M32 75l-9 12M21 41L6 36',
    textY: 60,
  },
  20: {
    outline: 'M50 3l41 23v48L50 97 9 74V26z',
    edges: 'M50 20l30 51H20zM50 20V3M50 20L9 26l11 45L9 74M50 20l41 6-11 45 11 3M20 71l30 26 30-26',
    textY: 64,
  },
};

// Indexes into a 3 by 3 grid, for the values 1 to 6.
const PIP_CELLS = [[4], [2, 6], [2, 4, 6], [0, 2, 6, 8], [0, 2, 4, 6, 8], [0, 2, 3, 5, 6, 8]];

export function Die({ sideCount, value, size }) {
  const colors = useColors();
  const { outline, edges, textY } = DIE_SHAPES[sideCount];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path
        d={outline}
        fill={colors.primary}
        stroke={colors.primary}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Path
        d={outline + edges}
        fill="none"
        stroke={colors.onPrimary}
        strokeOpacity={0.28}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {sideCount === 6 ? (
        PIP_CELLS[value - 1].map((cell) => (
          <Circle
            key={cell}
            cx={29 + (cell % 3) * 21}
            cy={29 + Math.floor(cell / 3) * 21}
            r={7.5}
            fill={colors.onPrimary}
          />
        ))
      ) : (
        <SvgText
          x={50}
          y={textY}
          textAnchor="middle"
          fontFamily={fonts.extraBold}
          fontSize={sideCount === 20 ? 24 : 28}
          fill={colors.onPrimary}
        >
          {value}
        </SvgText>
      )}
    </Svg>
  );
}
