import { useState } from 'react';
import { ThemePicker } from '../../components/settings/ThemePicker';
import {
  Button,
  IntroCard,
  Pill,
  Row,
  Screen,
  SegmentedControl,
  StackHeader,
} from '../../components/ui';
import { isThemeAvailable } from '../../domain/freeTier';
import { THEME_NAMES } from '../../domain/schemas/settings';
import { useActions } from '../../hooks/useActions';
import { useAppState, useSettings } from '../../hooks/useRuntime';
import { MODE_OPTIONS, THEME_LABELS } from '../../lib/labels';
import { PALETTES } from '../../theme/palettes';
import { PaletteContext, useColors, useThemeName } from '../../theme/ThemeProvider';

function ThemeSample() {
  return (
    <IntroCard
      mood="happy"
      title="Suits you"
      message="The light’s colours stay the same in every theme."
    >
      <Row gap="sm" canWrap>
        <Pill tone="green" icon="checkmark" label="Green" />
        <Pill tone="yellow" icon="pause" label="Yellow" />
        <Pill tone="red" icon="hand-left" label="Red" />
      </Row>
    </IntroCard>
  );
}

export function ThemeScreen({ navigation }) {
  const actions = useActions();
  const settings = useSettings();
  const premium = useAppState((state) => state.premium);
  const currentTheme = useThemeName();
  const { mode } = useColors();
  const [previewTheme, setPreviewTheme] = useState(null);
  const theme = previewTheme ?? currentTheme;

  function selectTheme(nextTheme) {
    const isAvailable = isThemeAvailable(nextTheme, premium);
    setPreviewTheme(isAvailable ? null : nextTheme);
    if (isAvailable) actions.updateSettings({ theme: nextTheme });
  }

  const footer = premium ? (
    <Button label={`Use ${THEME_LABELS[theme]}`} onPress={() => selectTheme(theme)} />
  ) : (
    <Button
      label={`Unlock ${THEME_LABELS[theme]}`}
      icon="sparkles"
      onPress={() => navigation.navigate('Unlock', { feature: 'themes' })}
    />
  );
  return (
    <PaletteContext value={PALETTES[theme][mode]}>
      <Screen
        gap="lg"
        header={
          <StackHeader title="Theme">
            {previewTheme && <Pill icon="eye-outline" label="Preview" />}
          </StackHeader>
        }
        footer={previewTheme && footer}
      >
        <ThemePicker themes={THEME_NAMES} value={theme} onChange={selectTheme} />
        <SegmentedControl
          label="Mode"
          options={MODE_OPTIONS}
          value={settings.mode}
          onChange={(nextMode) => actions.updateSettings({ mode: nextMode })}
        />
        <ThemeSample />
      </Screen>
    </PaletteContext>
  );
}
