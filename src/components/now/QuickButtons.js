import { calculateAlcoholGrams, isAlcoholic } from '../../domain/alcohol';
import { getPresetEntryValues } from '../../domain/entries';
import { calculateDrinkWait } from '../../domain/pace';
import { useActions } from '../../hooks/useActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppState } from '../../hooks/useRuntime';
import { formatDuration } from '../../lib/text';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Card, Grid, Icon, Row, Text } from '../ui';

function getCaption(preset, { record, now, formatter }) {
  if (preset.kind === 'water') return { text: formatter.formatVolume(preset.volumeMl) };
  if (preset.kind === 'food') return { text: 'snack or meal' };
  if (!isAlcoholic(preset)) return { text: 'alcohol-free' };

  const { waitMinutes, isOverLimit } = calculateDrinkWait({
    ...record,
    now,
    grams: calculateAlcoholGrams(preset),
  });
  if (isOverLimit) return { text: 'over limit', color: 'paceRed' };
  return waitMinutes > 0
    ? { text: `wait ${formatDuration(waitMinutes)}`, color: 'onPrimaryContainer' }
    : { text: 'within pace' };
}

function QuickButton({ preset, record, now }) {
  const styles = useStyles();
  const formatter = useFormatter();
  const actions = useActions();
  const caption = getCaption(preset, { record, now, formatter });

  return (
    <Card
      aria-label={`Log ${preset.name}, ${caption.text}`}
      haptic="heavy"
      pressDepth={0.07}
      onPress={() => actions.logEntry(getPresetEntryValues(preset))}
      style={styles.button}
    >
      <Row gap="xs">
        <Text maxFontSizeMultiplier={1} style={styles.emoji}>
          {preset.emoji}
        </Text>
        {preset.kind === 'drink' && (
          <Text
            variant="small"
            color="foregroundSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {formatter.formatUnits(calculateAlcoholGrams(preset))} {formatter.unitLabels.short}
          </Text>
        )}
      </Row>
      <Text variant="subheading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {preset.name}
      </Text>
      <Text
        variant="small"
        color={caption.color ?? 'foregroundSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {caption.text}
      </Text>
    </Card>
  );
}

export function QuickButtons({ record, now, onAdd }) {
  const styles = useStyles();
  const presets = useAppState((state) => state.presets);
  const presetButtons = presets
    .filter(({ quickButton }) => quickButton)
    .map((preset) => <QuickButton key={preset.id} preset={preset} record={record} now={now} />);
  const addButton = (
    <Card aria-label="Add entry" onPress={onAdd} style={[styles.button, styles.addButton]}>
      <Icon name="add" size={30} />
      <Text variant="subheading" maxFontSizeMultiplier={1.4}>
        Add
      </Text>
    </Card>
  );
  return (
    <Grid items={[...presetButtons, addButton]} columnCount={3} renderItem={(button) => button} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 1,
    minHeight: 88,
    gap: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
  },
  addButton: {
    borderStyle: 'dashed',
    borderColor: colors.outlineStrong,
    backgroundColor: 'transparent',
    boxShadow: 'none',
  },
  emoji: { flexShrink: 0, fontSize: 26, lineHeight: 33 },
}));
