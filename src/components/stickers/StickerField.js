import { useNavigation } from '@react-navigation/native';
import { useAppState } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Card, Field, Grid, ListGroup, ListRow, Pill } from '../ui';
import { Sticker } from './Sticker';
import { STICKER_IDS, STICKERS } from './stickerArt';

/** Tapping the selected sticker removes it. Without the unlock it shows one row that leads there. */
export function StickerField({ value, onChange }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const premium = useAppState((state) => state.premium);
  if (!premium) {
    return (
      <ListGroup>
        <ListRow
          leading={<Sticker stickerId={value ?? 'party'} size={48} />}
          title="Cat stickers"
          trailing={<Pill icon="lock-closed" label="Plus" />}
          onPress={() => navigation.navigate('Unlock', { feature: 'stickers' })}
        />
      </ListGroup>
    );
  }

  function renderSticker(stickerId) {
    const isSelected = stickerId === value;
    return (
      <Card
        role="radio"
        aria-label={STICKERS[stickerId].label}
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? null : stickerId)}
        style={[styles.tile, isSelected && styles.selected]}
      >
        <Sticker stickerId={stickerId} size={60} />
      </Card>
    );
  }

  return (
    <Field label="Sticker (optional)">
      <Grid
        role="radiogroup"
        aria-label="Sticker"
        items={STICKER_IDS}
        columnCount={4}
        renderItem={renderSticker}
      />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { alignItems: 'center', paddingHorizontal: 0, paddingVertical: spacing.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
