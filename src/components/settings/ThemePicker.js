import { View } from 'react-native';
import { isThemeAvailable } from '../../domain/freeTier';
import { useAppState } from '../../hooks/useRuntime';
import { THEME_LABELS } from '../../lib/labels';
import { PALETTES } from '../../theme/palettes';
import { createThemedStyles, PaletteContext, useColors } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Cat, Column, Grid, Icon, RadioMark, Row, Text, Touchable } from '../ui';

function MiniatureScreen({ isLarge }) {
  const styles = useStyles();
  return (
    <Column gap="xs" style={[styles.screen, { height: isLarge ? 220 : 144 }]}>
      <Column gap="xs" style={[styles.card, styles.leadCard]}>
        <Row gap="xs">
          <Column gap="xs" isFlexible>
            <View style={styles.titleLine} />
            <View style={styles.textLine} />
          </Column>
          <Cat size={isLarge ? 54 : 28} />
        </Row>
        <View style={styles.button} />
      </Column>
      <Row gap="xs" align="stretch" isFlexible>
        <View style={[styles.card, styles.tile]} />
        <View style={[styles.card, styles.tile]} />
      </Row>
      <Row justify="space-around" style={styles.card}>
        <View style={[styles.tab, styles.selectedTab]} />
        <View style={styles.tab} />
        <View style={styles.tab} />
      </Row>
    </Column>
  );
}

export function ThemePicker({ themes, value, onChange }) {
  const styles = useStyles();
  const { mode } = useColors();
  const premium = useAppState((state) => state.premium);

  function renderTheme(theme) {
    const isSelected = theme === value;
    const isLocked = !isThemeAvailable(theme, premium);
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={THEME_LABELS[theme] + (isLocked ? ', locked' : '')}
        onPress={() => onChange(theme)}
      >
        <View style={[styles.ring, isSelected && styles.selectedRing]}>
          <PaletteContext value={PALETTES[theme][mode]}>
            <MiniatureScreen isLarge={themes.length <= 2} />
          </PaletteContext>
        </View>
        <Row gap="xs" justify="center" style={styles.label}>
          {isLocked ? (
            <Icon name="lock-closed" size={15} color="foregroundTertiary" />
          ) : (
            <RadioMark isSelected={isSelected} size={18} />
          )}
          <Text variant="label">{THEME_LABELS[theme]}</Text>
        </Row>
      </Touchable>
    );
  }

  return (
    <Grid
      role="radiogroup"
      aria-label="Theme"
      items={themes}
      columnCount={Math.min(themes.length, 3)}
      renderItem={renderTheme}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: { padding: 2, borderRadius: radii.card, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
  label: { minHeight: 30 },
  screen: {
    padding: spacing.sm,
    borderRadius: radii.card - 4,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.cardInset,
  },
  card: { padding: spacing.sm - 2, borderRadius: radii.small, backgroundColor: colors.card },
  leadCard: { flex: 2, justifyContent: 'space-evenly' },
  tile: { flex: 1 },
  tab: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.outlineStrong },
  selectedTab: { backgroundColor: colors.primary },
  titleLine: { height: 6, width: '85%', borderRadius: 3, backgroundColor: colors.foreground },
  textLine: {
    height: 4,
    width: '60%',
    borderRadius: 2,
    backgroundColor: colors.foregroundTertiary,
  },
  button: { height: 16, borderRadius: 6, backgroundColor: colors.primary },
}));
