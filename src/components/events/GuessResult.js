import { findEarnedAchievement, FORTUNE_TELLER } from '../../domain/achievements';
import { filterByType } from '../../domain/entries';
import { isGuessCorrect } from '../../domain/events';
import { useAppState } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Card, ListRow, Text } from '../ui';

export function GuessResult({ record }) {
  const styles = useStyles();
  const achievement = useAppState(({ progress }) =>
    findEarnedAchievement(progress?.achievements ?? [], FORTUNE_TELLER.key),
  );
  const { event, entries } = record;
  if (event.guessDrinks === null) return null;

  const isCorrect = isGuessCorrect(record);
  const isEarnedHere =
    isCorrect && Date.parse(achievement?.earnedAt) >= Date.parse(event.startedAt);
  return (
    <Card style={[styles.card, isCorrect && styles.correct]}>
      <ListRow
        icon={isCorrect ? 'sparkles' : 'help'}
        tone={isCorrect ? 'primary' : 'neutral'}
        title={isCorrect ? 'Fortune teller' : 'Not quite as you guessed'}
        detail={`You guessed ${event.guessDrinks} and had ${filterByType(entries, 'drink').length}`}
        trailing={
          isEarnedHere && (
            <Text variant="strong" color="onPrimaryContainer">
              +{achievement.xp} XP
            </Text>
          )
        }
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: spacing.xs },
  correct: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
