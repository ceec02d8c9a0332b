import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useRuntime } from './useRuntime';

/**
 * Returns the actions for event handlers. Each resolves with `{ ok: true, value }`, or shows its
 * failure and resolves with `{ ok: false }`. To show a failure inline, use `useRuntime().actions`.
 */
export function useActions() {
  const { actions } = useRuntime();
  const navigation = useNavigation();

  return useMemo(() => {
    async function runAction(action, args) {
      try {
        return { ok: true, value: await action(...args) };
      } catch (error) {
        if (error.code === 'unlock_required') navigation.navigate('Unlock', error.details);
        else actions.reportError(error);
        return { ok: false };
      }
    }
    return Object.fromEntries(
      Object.entries(actions).map(([name, action]) => [name, (...args) => runAction(action, args)]),
    );
  }, [actions, navigation]);
}
