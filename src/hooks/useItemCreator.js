import { useNavigation } from '@react-navigation/native';
import { useFreeLimit } from './useFreeLimit';
import { useRuntime } from './useRuntime';

/**
 * Returns `openCreator(onReturn)`, which opens an editor. Back on this screen, `onReturn` gets the
 * item added to the store's list `listName`, or undefined if the user saved none.
 */
export function useItemCreator(listName, editorScreenName) {
  const navigation = useNavigation();
  const { openEditor } = useFreeLimit(listName, editorScreenName);
  const { store } = useRuntime();
  return function openCreator(onReturn) {
    const previousCount = store.getState()[listName].length;
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      onReturn(store.getState()[listName][previousCount]);
    });
    openEditor();
  };
}
