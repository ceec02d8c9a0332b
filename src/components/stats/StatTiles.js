import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { isTargetMet } from '../../domain/hydration';
import { countChallengeDays } from '../../domain/soberChallenge';
import { useCalendarDate } from '../../hooks/useClock';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { describeChallengeStatus } from '../../lib/challengeText';
import { formatCount, formatRatio } from '../../lib/text';
import { getHydrationQuery } from '../../store/activityQueries';
import { spacing } from '../../theme/tokens';
import { useChallenges } from '../challenges/useChallenges';
import { Card, Icon, ListRow, ProgressBar, Row, Text } from '../ui';

function StatTile({ title, value, onPress, children }) {
  return (
    <Card gap="xs" onPress={onPress} style={styles.tile}>
      <Text variant="eyebrow" color="foregroundTertiary">
        {title}
      </Text>
      <Text variant="title">{value}</Text>
      <View style={styles.detail}>{children}</View>
    </Card>
  );
}

export function StatTiles({ compliance }) {
  const navigation = useNavigation();
  const hydration = useStoredQuery(getHydrationQuery, useCalendarDate()).data;
  return (
    <Row align="stretch">
      <StatTile title="On pace" value={formatRatio(compliance)}>
        <ProgressBar label="Time on pace" ratio={compliance ?? 0} color="paceGreen" />
      </StatTile>
      <StatTile
        title="Hydration streak"
        value={hydration ? formatCount(hydration.streakDays, 'day') : '–'}
        onPress={() => navigation.navigate('Hydration')}
      >
        <Row justify="space-between" style={styles.drops}>
          {hydration?.weekDays.map((day) => (
            <Icon
              key={day.date}
              name="water"
              size={15}
              color={isTargetMet(day) ? 'water' : 'outlineStrong'}
            />
          ))}
        </Row>
      </StatTile>
    </Row>
  );
}

export function ChallengeDaysRow() {
  const navigation = useNavigation();
  const { challenges, query } = useChallenges();
  const dayCount = countChallengeDays(challenges);
  return (
    <ListRow
      icon="leaf-outline"
      tone="green"
      title={query.isSuccess ? formatCount(dayCount, 'sober challenge day') : 'Sober challenge'}
      detail={describeChallengeStatus(challenges)}
      onPress={() => navigation.navigate('SoberChallenge')}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'space-between', padding: spacing.lg - 2 },
  detail: { height: 18, justifyContent: 'center' },
  drops: { gap: 0 },
});
