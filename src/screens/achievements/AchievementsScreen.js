import { useCallback, useEffect } from 'react';
import { Badge } from '../../components/achievements/Badge';
import { LevelCard } from '../../components/achievements/LevelCard';
import {
  Column,
  Footnote,
  ListGroup,
  ListRow,
  LoadErrorNotice,
  ProgressBar,
  Reveal,
  Row,
  Screen,
  Skeleton,
  StackHeader,
  Text,
} from '../../components/ui';
import { ACHIEVEMENTS, findEarnedAchievement } from '../../domain/achievements';
import { getCalendarDate } from '../../domain/dates';
import { EVENT_XP } from '../../domain/progress';
import { useCalendarDate } from '../../hooks/useClock';
import { useAppState, useRuntime, useServices } from '../../hooks/useRuntime';
import { ACHIEVEMENT_GROUP_LABELS, ACHIEVEMENT_TEXT } from '../../lib/achievementText';
import { formatRelativeDate } from '../../lib/text';

function AchievementRow({ definition: { key, xp, metric, target }, progress }) {
  const today = useCalendarDate();
  const earned = findEarnedAchievement(progress.achievements, key);
  const { name, goal } = ACHIEVEMENT_TEXT[key];
  const count = progress.metrics[metric];
  return (
    <ListRow
      leading={<Badge achievementKey={key} isEarned={Boolean(earned)} size={52} />}
      title={name}
      detail={goal}
      trailing={
        <Text variant="label" color={earned ? 'onPrimaryContainer' : 'foregroundTertiary'}>
          {xp} XP
        </Text>
      }
    >
      {earned && (
        <Text variant="small" color="paceGreen">
          Earned · {formatRelativeDate(getCalendarDate(earned.earnedAt), today)}
        </Text>
      )}
      {!earned && count > 0 && (
        <Row gap="sm">
          <Column isFlexible>
            <ProgressBar label={`Progress to ${name}`} ratio={count / target} />
          </Column>
          <Text variant="small" color="foregroundSecondary">
            {count} of {target}
          </Text>
        </Row>
      )}
    </ListRow>
  );
}

function AchievementList() {
  const { refreshProgress } = useRuntime().actions;
  const { logger } = useServices();
  const progress = useAppState((state) => state.progress);
  const error = useAppState((state) => state.progressError);
  const loadProgress = useCallback(() => {
    refreshProgress().catch(logger.logError);
  }, [refreshProgress, logger]);
  useEffect(loadProgress, [loadProgress]);

  if (error) return <LoadErrorNotice error={error} onRetry={loadProgress} />;
  if (!progress) return <Skeleton heights={[120, 400]} />;
  return (
    <>
      <LevelCard progress={progress} />
      <Footnote>
        Each event landed within your limit also gives {EVENT_XP} XP, with or without alcohol.
      </Footnote>
      {Object.entries(ACHIEVEMENT_GROUP_LABELS).map(([group, title], index) => (
        <Reveal key={group} index={index}>
          <ListGroup title={title}>
            {ACHIEVEMENTS.filter((definition) => definition.group === group).map((definition) => (
              <AchievementRow key={definition.key} definition={definition} progress={progress} />
            ))}
          </ListGroup>
        </Reveal>
      ))}
    </>
  );
}

export function AchievementsScreen() {
  return (
    <Screen header={<StackHeader title="Achievements" />}>
      <AchievementList />
    </Screen>
  );
}
