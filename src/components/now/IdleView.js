import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCalendarDate } from '../../hooks/useClock';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useAppState } from '../../hooks/useRuntime';
import { describeChallengeStatus } from '../../lib/challengeText';
import { getGreeting } from '../../lib/eventText';
import { formatDate } from '../../lib/text';
import { sizes, spacing } from '../../theme/tokens';
import { useChallenges } from '../challenges/useChallenges';
import { HydrationCard } from '../hydration/HydrationCard';
import { BacRow } from '../lab/BacRow';
import {
  Button,
  Card,
  Cat,
  Column,
  IconTile,
  LeadCard,
  Pill,
  Reveal,
  Row,
  Screen,
  TabHeader,
  Text,
  Touchable,
} from '../ui';
import { LastEvent } from './LastEvent';
import { MorningPrompt } from './MorningPrompt';
import { NowNotices } from './NowNotices';

function LevelButton() {
  const navigation = useNavigation();
  const level = useAppState((state) => state.progress?.level);
  if (!level) return null;
  return (
    <Touchable onPress={() => navigation.navigate('Achievements')} style={styles.levelButton}>
      <Pill icon="ribbon" label={`Level ${level}`} />
    </Touchable>
  );
}

function ActivityCard({ icon, tone, title, detail, onPress }) {
  const isNarrow = useIsNarrow();
  return (
    <Card onPress={onPress} style={styles.activityCard}>
      <IconTile name={icon} tone={tone} />
      <Column>
        <Text variant={isNarrow ? 'label' : 'subheading'}>{title}</Text>
        <Text variant="caption" color="foregroundSecondary">
          {detail}
        </Text>
      </Column>
    </Card>
  );
}

export function IdleView({ onStartEvent }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const greeting = useAppState((state) => getGreeting(state.now));
  const { challenges } = useChallenges();
  const header = (
    <TabHeader eyebrow={formatDate(useCalendarDate())} title={greeting}>
      <LevelButton />
    </TabHeader>
  );

  return (
    <Screen isTab header={header}>
      <NowNotices />
      <MorningPrompt />
      <LeadCard style={styles.leadCard}>
        <Row gap="xs">
          <Column gap="xs" isFlexible>
            <Text role="heading" variant="title">
              Going out?
            </Text>
            <Text color="foregroundSecondary">
              Pick a pace and I’ll keep an eye on it with you.
            </Text>
          </Column>
          <Cat size={isNarrow ? 76 : 106} />
        </Row>
        <Button label="Start event" icon="airplane" onPress={onStartEvent} />
      </LeadCard>
      <Reveal index={1}>
        <Row align="stretch">
          <ActivityCard
            icon="wine-outline"
            title="Log single drink"
            detail="No event needed"
            onPress={() => navigation.navigate('EntryEditor', { eventId: null })}
          />
          <ActivityCard
            icon="leaf-outline"
            tone="green"
            title="Sober challenge"
            detail={describeChallengeStatus(challenges)}
            onPress={() => navigation.navigate('SoberChallenge')}
          />
        </Row>
      </Reveal>
      <Reveal index={2}>
        <HydrationCard />
      </Reveal>
      <BacRow />
      <Reveal index={3}>
        <LastEvent />
      </Reveal>
    </Screen>
  );
}

const styles = StyleSheet.create({
  levelButton: { minHeight: sizes.target, justifyContent: 'center' },
  leadCard: { padding: spacing.lg + 2 },
  activityCard: { flex: 1, padding: spacing.lg - 2 },
});
