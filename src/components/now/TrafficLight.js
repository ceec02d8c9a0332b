import { StyleSheet, View } from 'react-native';
import { Circle, G, Rect, Svg } from 'react-native-svg';
import { PALETTES } from '../../theme/palettes';
import { PaletteContext } from '../../theme/ThemeProvider';
import { lampColors } from '../../theme/tokens';
import { Column, Icon } from '../ui';

const WIDTH = 50;
const HEIGHT = 126;
const LAMP_CENTERS = { red: 24, yellow: 63, green: 102 };
const SYMBOLS = { red: 'hand-left', yellow: 'pause', green: 'checkmark' };

export function TrafficLight({ color }) {
  return (
    <View accessible role="img" aria-label={`The light is ${color}`}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect
          x={0.5}
          y={0.5}
          width={WIDTH - 1}
          height={HEIGHT - 1}
          rx={24.5}
          fill={lampColors.housing}
          stroke="#FFFFFF"
          strokeOpacity={0.14}
        />
        {Object.entries(LAMP_CENTERS).map(([lamp, centerY]) => (
          <G key={lamp} fill={lampColors[lamp]}>
            {lamp === color && <Circle cx={WIDTH / 2} cy={centerY} r={21} fillOpacity={0.22} />}
            <Circle cx={WIDTH / 2} cy={centerY} r={17} fillOpacity={lamp === color ? 1 : 0.15} />
          </G>
        ))}
      </Svg>
      <Column isCentered style={[styles.symbol, { top: LAMP_CENTERS[color] - WIDTH / 2 }]}>
        <PaletteContext value={PALETTES.amber.light}>
          <Icon name={SYMBOLS[color]} />
        </PaletteContext>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { position: 'absolute', width: WIDTH, height: WIDTH, justifyContent: 'center' },
});
