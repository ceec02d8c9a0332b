import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path, Svg } from 'react-native-svg';
import { calculatePace, getPaceStatus } from '../../domain/pace';
import { useNow } from '../../hooks/useClock';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useAppState, useServices } from '../../hooks/useRuntime';
import { PACE_STATUS_LABELS } from '../../lib/labels';
import { formatDuration } from '../../lib/text';
import { PALETTES } from '../../theme/palettes';
import { PaletteContext } from '../../theme/ThemeProvider';
import { Button, Cat, Column, Icon, LeadCard, Pill, Text } from '../ui';
import { useSpin } from './useSpin';

const SIDES = [
  {
    label: 'Alcohol',
    icon: 'wine',
    fill: '#F6C863',
    rim: '#C98A1E',
    message: 'It’s only a coin. You can always overrule it.',
  },
  {
    label: 'Non-alcohol',
    icon: 'water',
    fill: '#A8D4FA',
    rim: '#3F86CF',
    message: 'Something soft this round.',
  },
];
const UNDECIDED_FACE = { fill: '#F3E7CF', rim: '#C9AE7A' };

/** Draws the cat while there is no `side`. */
function CoinFace({ side, size }) {
  const { fill, rim } = side ?? UNDECIDED_FACE;
  return (
    <PaletteContext value={PALETTES.amber.light}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={47} fill={fill} stroke={rim} strokeWidth={5} />
        <Circle
          cx={50}
          cy={50}
          r={39}
          fill="none"
          stroke={rim}
          strokeWidth={2}
          strokeDasharray="0.1 5"
          strokeLinecap="round"
        />
        <Path
          d="M22 36a31 31 0 0 1 16-15"
          fill="none"
          stroke="#FFFFFF"
          strokeOpacity={0.7}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        {side ? <Icon name={side.icon} size={size * 0.44} /> : <Cat size={size * 0.56} />}
      </View>
    </PaletteContext>
  );
}

function PaceWarning() {
  const record = useAppState((state) => state.activeRecord);
  const now = useNow();
  const pace = record && calculatePace({ ...record, now });
  if (!pace || getPaceStatus(pace) === 'green') return null;
  if (pace.isOverLimit) {
    return <Pill tone="red" icon="hand-left" label="But you’re over your limit" />;
  }
  return (
    <Pill
      tone={pace.color}
      icon="time"
      label={`${PACE_STATUS_LABELS[pace.color]} light: wait ${formatDuration(pace.minutesToGreen)}`}
    />
  );
}

export function CoinFlip() {
  const { random } = useServices();
  const isFocused = useIsFocused();
  const size = useIsNarrow() ? 120 : 200;
  const { progress, isSpinning, startSpin } = useSpin();
  const [sideIndex, setSideIndex] = useState(null);
  const side = isSpinning ? null : SIDES[sideIndex];
  const spinStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -Math.sin(progress.get() * Math.PI) * 28 },
      { scaleY: Math.abs(Math.cos(progress.get() * Math.PI * 4)) },
    ],
  }));

  return (
    <>
      <LeadCard style={[styles.centered, styles.stage]}>
        <Animated.View style={spinStyle}>
          <CoinFace side={side} size={size} />
        </Animated.View>
        <Column gap="xs" isCentered accessible aria-live="polite" style={styles.result}>
          <Text variant="title">{side?.label ?? 'What’s next?'}</Text>
          {side === SIDES[0] && isFocused && <PaceWarning />}
          <Text variant="detail" color="foregroundSecondary" isCentered>
            {side?.message ?? 'Let the coin say if your next one is alcohol-free.'}
          </Text>
        </Column>
      </LeadCard>
      <Button
        label="Flip the coin"
        icon="sync"
        onPress={() => startSpin(() => setSideIndex(random.getInteger(0, 1)))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  stage: { flexGrow: 1 },
  result: { minHeight: 90 },
});
