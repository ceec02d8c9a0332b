import { useEffect } from 'react';
import { sumBy } from '../../domain/collections';
import { useAppState, useRuntime, useServices } from '../../hooks/useRuntime';
import { ACHIEVEMENT_TEXT } from '../../lib/achievementText';
import { formatCount, joinDetails } from '../../lib/text';
import { Badge } from '../achievements/Badge';
import { Column, IconTile, Row, Text } from '../ui';
import { TopOverlay } from './TopOverlay';

const CELEBRATION_TIMEOUT_MS = 3500;

/** Announces new achievements or a new level. It takes no touches and leaves by itself. */
export function Celebration() {
  const celebration = useAppState((state) => state.celebration);
  const { actions } = useRuntime();
  const { clock, haptics } = useServices();

  useEffect(() => {
    if (!celebration) return undefined;
    haptics.playEffect('success');
    return clock.setTimer(actions.dismissCelebration, CELEBRATION_TIMEOUT_MS);
  }, [celebration, actions, clock, haptics]);

  if (!celebration) return null;
  const { achievements, newLevel } = celebration;
  const names = achievements.map(({ key }) => ACHIEVEMENT_TEXT[key].name).join(', ');
  const hasAchievements = achievements.length > 0;
  return (
    <TopOverlay isPassive>
      <Row>
        {hasAchievements ? (
          <Badge achievementKey={achievements[0].key} isEarned size={48} />
        ) : (
          <IconTile name="ribbon" />
        )}
        <Column isFlexible>
          <Text variant="eyebrow" color="onPrimaryContainer">
            {joinDetails([
              newLevel && `Level ${newLevel}`,
              hasAchievements && formatCount(achievements.length, 'new badge'),
            ])}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {hasAchievements ? `Earned: ${names}` : 'You’ve gone up a level'}
          </Text>
        </Column>
        {hasAchievements && (
          <Text variant="label" color="onPrimaryContainer">
            +{sumBy(achievements, ({ xp }) => xp)} XP
          </Text>
        )}
      </Row>
    </TopOverlay>
  );
}
