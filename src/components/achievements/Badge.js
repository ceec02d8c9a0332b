import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { ACHIEVEMENTS } from '../../domain/achievements';
import { ACHIEVEMENT_TEXT } from '../../lib/achievementText';
import { PALETTES } from '../../theme/palettes';
import { PaletteContext, useColors } from '../../theme/ThemeProvider';
import { Icon } from '../ui';

// Each group has its own outline, in a 64 by 64 space, and its own colours in every theme.
const GROUP_ART = {
  plan: { fill: '#F2B94E', rim: '#B9791B', path: 'M32 4l24 8v20q0 19-24 28Q8 51 8 32V12z' },
  water: { fill: '#8CC6F7', rim: '#3478C2', path: 'M32 4l25 14v28L32 60 7 46V18z' },
  dry: {
    fill: '#86DDA9',
    rim: '#2A8C57',
    path: 'M32 3l9 7 12 1 1 12 7 9-7 9-1 12-12 1-9 7-9-7-12-1-1-12-7-9 7-9 1-12 12-1z',
  },
  reflection: { fill: '#D2B3F2', rim: '#8656BC', path: 'M4 32a28 28 0 1 0 56 0a28 28 0 1 0-56 0z' },
};

export function Badge({ achievementKey, isEarned, size }) {
  const colors = useColors();
  const { fill, rim, path } =
    GROUP_ART[ACHIEVEMENTS.find(({ key }) => key === achievementKey).group];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path
          d={path}
          fill={isEarned ? fill : colors.cardInset}
          stroke={isEarned ? rim : colors.outlineStrong}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path
          d={path}
          transform="translate(6.4 6.4) scale(0.8)"
          fill="none"
          stroke={isEarned ? '#FFFFFF' : colors.outlineStrong}
          strokeOpacity={0.7}
          strokeWidth={1.5}
          strokeDasharray={isEarned ? undefined : '3 4'}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.symbol]}>
        <PaletteContext value={isEarned ? PALETTES.amber.light : colors}>
          <Icon
            name={ACHIEVEMENT_TEXT[achievementKey].icon}
            size={size * 0.4}
            color={isEarned ? 'foreground' : 'foregroundTertiary'}
          />
        </PaletteContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ symbol: { alignItems: 'center', justifyContent: 'center' } });
