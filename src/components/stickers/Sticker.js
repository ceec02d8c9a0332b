import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { CatHead } from '../ui';
import { STICKER_IDS, STICKERS } from './stickerArt';

export function Sticker({ stickerId, size }) {
  // An imported entry can name a sticker that this release does not have.
  if (!STICKER_IDS.includes(stickerId)) return null;
  const { label, mood, layers } = STICKERS[stickerId];
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox="-17 -20 154 154">
        <CatHead mood={mood} />
        {layers.map(({ path, fill = 'none', stroke }) => (
          <Path
            key={path}
            d={path}
            fill={fill}
            stroke={stroke}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
