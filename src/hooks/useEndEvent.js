import { useNavigation } from '@react-navigation/native';
import { useActions } from './useActions';

/** Returns a function that lands an event and opens its summary. */
export function useEndEvent() {
  const actions = useActions();
  const navigation = useNavigation();
  return async function endEvent({ eventId, atLastActivity }) {
    const result = await actions.endEvent(eventId, { atLastActivity });
    if (result.ok) navigation.navigate('EventSummary', { eventId });
    return result;
  };
}
