import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { sumBy } from '../../domain/collections';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useServices } from '../../hooks/useRuntime';
import { Button, LeadCard, Row, SelectField, Stepper, Text } from '../ui';
import { Die, DIE_SHAPES } from './Die';
import { useSpin } from './useSpin';

const MAX_DICE_COUNT = 6;
const SIDE_OPTIONS = Object.keys(DIE_SHAPES).map((sides) => ({
  value: Number(sides),
  label: `${sides} sides`,
}));

const describeTotal = (values) => `Total ${sumBy(values, Number)}`;

export function DiceRoller() {
  const { random } = useServices();
  const isNarrow = useIsNarrow();
  const { progress, isSpinning, startSpin } = useSpin();
  const [diceCount, setDiceCount] = useState(2);
  const [sideCount, setSideCount] = useState(6);
  const [roll, setRoll] = useState(null);
  const hasResult = roll?.sideCount === sideCount && roll.values.length === diceCount;
  const values = hasResult ? roll.values : Array(diceCount).fill(sideCount);
  const size = (diceCount <= 2 ? 124 : 88) * (isNarrow ? 0.75 : 1);
  const spinStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${progress.get() * 720}deg` },
      { scale: 1 - Math.sin(progress.get() * Math.PI) * 0.3 },
    ],
  }));

  const rollDice = () =>
    startSpin(() => {
      const rolledValues = values.map(() => random.getInteger(1, sideCount));
      setRoll({ sideCount, values: rolledValues });
      AccessibilityInfo.announceForAccessibility(describeTotal(rolledValues));
    });

  return (
    <>
      <LeadCard style={styles.stage}>
        <Row
          justify="center"
          canWrap
          accessible
          role="img"
          aria-label={hasResult ? `Dice showing ${values.join(', ')}` : 'Dice not rolled yet'}
        >
          {values.map((value, index) => (
            <Animated.View key={index} style={spinStyle}>
              <Die sideCount={sideCount} value={value} size={size} />
            </Animated.View>
          ))}
        </Row>
        <Text variant="title" isCentered>
          {hasResult && !isSpinning ? describeTotal(values) : 'Feeling lucky?'}
        </Text>
      </LeadCard>
      <Button label="Roll" icon="dice" onPress={rollDice} />
      <Stepper
        label="Number of dice"
        min={1}
        max={MAX_DICE_COUNT}
        value={diceCount}
        onChange={setDiceCount}
      />
      <SelectField label="Sides" options={SIDE_OPTIONS} value={sideCount} onChange={setSideCount} />
    </>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, justifyContent: 'center' } });
