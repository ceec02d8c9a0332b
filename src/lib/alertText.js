import { formatDuration } from './text';

export const ALERT_LABELS = {
  water: { title: 'Water break', icon: 'water-outline' },
  food: { title: 'Time to eat', icon: 'restaurant-outline' },
  near_limit: { title: 'Nearing your limit', icon: 'trending-up-outline' },
  over_limit: { title: 'Past your limit', icon: 'hand-left-outline' },
  time: { title: 'Time check', icon: 'time-outline' },
};

const ALERT_MESSAGES = {
  supportive: {
    water: ({ duration }) => `No water for ${duration}. Fancy a glass?`,
    food: ({ duration }) => `Nothing to eat for ${duration}. How about a bite?`,
    near_limit: () => 'You’re close to the limit you set. A good moment to ease off.',
    over_limit: () => 'That’s past your limit. Stopping now still counts for a lot.',
    time: ({ duration }) => `You’ve been out for ${duration}. How are you getting home?`,
  },
  neutral: {
    water: ({ duration }) => `No water logged for ${duration}.`,
    food: ({ duration }) => `No food logged for ${duration}.`,
    near_limit: ({ percent }) => `${percent} of the drink limit has been reached.`,
    over_limit: () => 'The drink limit has been passed.',
    time: ({ duration }) => `The event has been running for ${duration}.`,
  },
  shaming: {
    water: ({ duration }) => `${duration} without water. Even I visit the bowl more often.`,
    food: ({ duration }) => `${duration} without food. I’d have screamed the place down.`,
    near_limit: () => 'That thing coming up fast is your limit. You picked it, remember?',
    over_limit: () => 'So the limit was decorative. Noted. Stop here.',
    time: ({ duration }) => `${duration} out. I’ve had three naps. Got a way home?`,
  },
};

/** Returns the user's own message, or the built-in wording in `tone`. */
export function getAlertMessage({ kind, message, thresholdValue }, tone) {
  return (
    message ||
    ALERT_MESSAGES[tone][kind]({
      duration: formatDuration(thresholdValue),
      percent: `${thresholdValue}%`,
    })
  );
}
