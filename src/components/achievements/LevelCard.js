import { ACHIEVEMENTS } from '../../domain/achievements';
import { getLevelStartXp } from '../../domain/progress';
import { useFormatter } from '../../hooks/useFormatter';
import { Cat, Column, LeadCard, ProgressBar, Row, Text } from '../ui';

export function LevelCard({ progress: { xp, level, achievements }, onPress }) {
  const { formatNumber } = useFormatter();
  const [startXp, nextXp] = [getLevelStartXp(level), getLevelStartXp(level + 1)];
  return (
    <LeadCard onPress={onPress}>
      <Row gap="lg">
        <Cat mood="happy" size={76} />
        <Column gap="xs" isFlexible>
          <Text variant="title">Level {level}</Text>
          <Text variant="detail" color="foregroundSecondary">
            {formatNumber(xp)} XP · {achievements.length} of {ACHIEVEMENTS.length} badges
          </Text>
          <ProgressBar
            label="Progress to the next level"
            ratio={(xp - startXp) / (nextXp - startXp)}
          />
          <Text variant="caption" color="foregroundSecondary">
            {formatNumber(nextXp - xp)} XP to level {level + 1}
          </Text>
        </Column>
      </Row>
    </LeadCard>
  );
}
