import { ChallengeCard } from '../../components/challenges/ChallengeCard';
import { ChallengeForm } from '../../components/challenges/ChallengeForm';
import { useChallenges } from '../../components/challenges/useChallenges';
import {
  Button,
  IntroCard,
  ListGroup,
  ListRow,
  Pill,
  QueryView,
  Screen,
  Section,
  StackHeader,
} from '../../components/ui';
import { createTimestamp, getCalendarDate } from '../../domain/dates';
import { getChallengeEndTime } from '../../domain/soberChallenge';
import { useActions } from '../../hooks/useActions';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';
import { CHALLENGE_STATE_PILLS } from '../../lib/challengeText';
import { formatCount, formatDate } from '../../lib/text';

const CANCEL_PROMPT = {
  title: 'Cancel this challenge?',
  message: 'The days you’ve done stay in your history.',
  confirmLabel: 'Yes, cancel it',
  cancelLabel: 'Keep going',
  isDestructive: true,
};

function RunningDetails({ challenge }) {
  const actions = useActions();
  const requestConfirmation = useConfirm();
  const { formatTime } = useFormatter();
  const formatTimestamp = (timestamp) =>
    `${formatDate(getCalendarDate(timestamp), 'EEE d MMMM yyyy')} at ${formatTime(timestamp)}`;

  async function cancelChallenge() {
    if (await requestConfirmation(CANCEL_PROMPT)) await actions.cancelChallenge();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="play-outline"
          tone="green"
          title="Started"
          detail={formatTimestamp(challenge.startDate)}
        />
        <ListRow
          icon="trophy-outline"
          title="Finish line"
          detail={formatTimestamp(createTimestamp(getChallengeEndTime(challenge)))}
        />
      </ListGroup>
      <Button label="Cancel challenge" variant="outlined" isCompact onPress={cancelChallenge} />
    </>
  );
}

function ChallengeOverview({ challenges }) {
  const [latest] = challenges;
  const featured = latest?.state === 'cancelled' ? null : latest;
  const pastChallenges = challenges.filter((challenge) => challenge !== featured);
  return (
    <>
      {featured ? (
        <ChallengeCard challenge={featured} />
      ) : (
        <IntroCard
          tone="green"
          mood="happy"
          title="Fancy a break?"
          message="Pick a length and I’ll count the days. Any drink above 0.5% ends it."
        />
      )}
      {featured?.state === 'running' ? (
        <RunningDetails challenge={featured} />
      ) : (
        <Section footnote="If you drink heavily most days, talk to a doctor first. Stopping suddenly can be dangerous.">
          <ChallengeForm previousChallenge={latest} />
        </Section>
      )}
      {pastChallenges.length > 0 && (
        <ListGroup title="Past challenges">
          {pastChallenges.map(({ id, completedDays, targetDays, startDate, state }) => (
            <ListRow
              key={id}
              title={`${completedDays} of ${formatCount(targetDays, 'day')}`}
              detail={formatDate(getCalendarDate(startDate), 'd MMMM yyyy')}
              trailing={<Pill {...CHALLENGE_STATE_PILLS[state]} />}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

export function SoberChallengeScreen() {
  const { query, challenges } = useChallenges();
  return (
    <Screen header={<StackHeader title="Sober challenge" />}>
      <QueryView query={query} skeletonHeights={[300, 200]}>
        {() => <ChallengeOverview challenges={challenges} />}
      </QueryView>
    </Screen>
  );
}
