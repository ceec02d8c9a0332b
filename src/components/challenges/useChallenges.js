import { describeChallenge } from '../../domain/soberChallenge';
import { useNow } from '../../hooks/useClock';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { getChallengesQuery } from '../../store/activityQueries';

/** Returns the challenges, newest first, with their state at the current minute. */
export function useChallenges() {
  const query = useStoredQuery(getChallengesQuery);
  const now = useNow();
  return {
    query,
    challenges: (query.data ?? []).map((record) => describeChallenge({ ...record, now })),
  };
}
