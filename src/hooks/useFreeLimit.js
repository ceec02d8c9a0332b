import { useNavigation } from '@react-navigation/native';
import { canAddItem, FREE_LIMITS } from '../domain/freeTier';
import { useAppState } from './useRuntime';

/** `listName` is a key of FREE_LIMITS. `openEditor` shows the unlock prompt when the list is full. */
export function useFreeLimit(listName, editorScreenName) {
  const navigation = useNavigation();
  const canAdd = useAppState((state) => canAddItem(state, listName));
  const usageText = useAppState((state) =>
    state.premium ? null : `${state[listName].length} of ${FREE_LIMITS[listName]} used`,
  );
  const openEditor = (params) =>
    canAdd
      ? navigation.navigate(editorScreenName, params)
      : navigation.navigate('Unlock', { feature: listName });
  return { usageText, openEditor };
}
