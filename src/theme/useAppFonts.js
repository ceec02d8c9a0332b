import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useServices } from '../hooks/useRuntime';

const FONT_ASSETS = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Figtree_800ExtraBold,
  ...Ionicons.font,
};

/** Returns true once loading has finished. After a failure the system font is used. */
export function useAppFonts() {
  const { logger } = useServices();
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  useEffect(() => {
    if (error) logger.logError(error);
  }, [error, logger]);
  return isLoaded || error !== null;
}
