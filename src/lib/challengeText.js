import { getBestDayCount, getNextMilestone } from '../domain/soberChallenge';
import { formatCount } from './text';

const BROKEN_MESSAGES = {
  supportive:
    'A drink ended this one. The time you managed still counts, and you can start again whenever you like.',
  neutral: 'A drink was logged during the challenge. You can start again at any time.',
  shaming: 'A drink. During the not-drinking. Remarkable. Shall we try that again?',
};

export const CHALLENGE_STATE_PILLS = {
  running: { label: 'Running', tone: 'green', icon: 'leaf' },
  won: { label: 'Won', tone: 'green', icon: 'trophy' },
  broken: { label: 'Broken', tone: 'neutral', icon: 'flag' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close' },
};

export function describeChallengeStatus(challenges) {
  const [latest] = challenges;
  if (latest?.state === 'running') return `Day ${latest.completedDays + 1} of ${latest.targetDays}`;
  const bestDayCount = getBestDayCount(challenges);
  return bestDayCount > 0
    ? `Best so far: ${formatCount(bestDayCount, 'day')}`
    : 'Take a few days off';
}

export function getChallengeMessage(challenge, tone) {
  if (challenge.state === 'broken') return BROKEN_MESSAGES[tone];
  if (challenge.state === 'won') {
    return `You did it: ${formatCount(challenge.targetDays, 'day')} without a drink. The cat is purring.`;
  }
  const milestoneDays = getNextMilestone(challenge);
  return `Next milestone: ${formatCount(milestoneDays, 'day')}, with ${milestoneDays - challenge.completedDays} to go.`;
}
