import { createContext, use, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { getEffectiveTheme } from '../domain/freeTier';
import { useAppState, useServices } from '../hooks/useRuntime';
import { PALETTES } from './palettes';

/** Provide a palette here to draw a subtree in another theme or mode. */
export const PaletteContext = createContext(PALETTES.amber.light);

export function useThemeName() {
  return useAppState(({ settings, premium }) => getEffectiveTheme(settings.theme, premium));
}

export function ThemeProvider({ children }) {
  const { systemUi } = useServices();
  const mode = useAppState((state) => state.settings.mode);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[useThemeName()][mode === 'system' ? systemMode : mode];

  useEffect(() => {
    systemUi.applyTheme({ mode, backgroundColor: palette.background });
  }, [systemUi, mode, palette]);

  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function useColors() {
  return use(PaletteContext);
}

/** Returns a hook that gives the style sheet `buildStyles(colors)`, built once per palette. */
export function createThemedStyles(buildStyles) {
  const sheetsByPalette = new Map();

  function getSheet(colors) {
    if (!sheetsByPalette.has(colors)) {
      sheetsByPalette.set(colors, StyleSheet.create(buildStyles(colors)));
    }
    return sheetsByPalette.get(colors);
  }

  return function useStyles() {
    return getSheet(useColors());
  };
}
