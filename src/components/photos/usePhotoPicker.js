import { useEffect, useState } from 'react';
import { useActions } from '../../hooks/useActions';
import { useRuntime, useServices } from '../../hooks/useRuntime';

/** Call it in the screen that owns the form: photos left unsaved are deleted when that unmounts. */
export function usePhotoPicker() {
  const { photoPicker, appState, logger } = useServices();
  const { discardDraftPhotos } = useRuntime().actions;
  const actions = useActions();
  const [draftFileNames] = useState(() => new Set());
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  useEffect(() => {
    const refreshPermission = () =>
      photoPicker.isCameraDenied().then(setIsCameraDenied, logger.logError);
    refreshPermission();
    return appState.subscribe(refreshPermission);
  }, [photoPicker, appState, logger]);

  useEffect(
    () => () => {
      if (draftFileNames.size > 0) discardDraftPhotos([...draftFileNames]).catch(logger.logError);
    },
    [draftFileNames, discardDraftPhotos, logger],
  );

  /** Resolves with a file name, or null if no photo was picked. */
  async function pickPhoto(source) {
    if (source === 'camera' && !(await photoPicker.requestCameraPermission())) {
      setIsCameraDenied(true);
      return null;
    }
    const { value: fileName = null } = await actions.pickPhoto(source);
    if (fileName) draftFileNames.add(fileName);
    return fileName;
  }

  return { pickPhoto, isCameraDenied };
}
