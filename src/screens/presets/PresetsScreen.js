import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { EntrySymbol } from '../../components/entries/Timeline';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Footnote,
  Icon,
  IconButton,
  ListRow,
  Screen,
  SectionTitle,
  StackHeader,
} from '../../components/ui';
import { calculateAlcoholGrams } from '../../domain/alcohol';
import { useActions } from '../../hooks/useActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useFreeLimit } from '../../hooks/useFreeLimit';
import { useAppState } from '../../hooks/useRuntime';
import { describeServing } from '../../lib/entryText';
import { joinDetails, preventWrapping } from '../../lib/text';
import { sizes, spacing } from '../../theme/tokens';

const DRAG_DELAY_MS = 200;

function describePreset(preset, formatter) {
  if (preset.kind === 'drink') {
    return joinDetails([
      describeServing(preset, formatter),
      preventWrapping(formatter.formatAmount(calculateAlcoholGrams(preset))),
    ]);
  }
  return preset.kind === 'water' ? formatter.formatVolume(preset.volumeMl) : 'Snack or meal';
}

function PresetRow({ preset, index, presetCount, hasArrows }) {
  const startDrag = useReorderableDrag();
  const actions = useActions();
  const navigation = useNavigation();
  const formatter = useFormatter();
  return (
    <Card style={styles.card}>
      <Column isFlexible>
        <ListRow
          leading={<EntrySymbol type={preset.kind} emoji={preset.emoji} />}
          title={preset.name}
          detail={joinDetails([
            describePreset(preset, formatter),
            !preset.quickButton && 'no quick button',
          ])}
          trailing={false}
          onPress={() => navigation.navigate('PresetEditor', { preset })}
        />
      </Column>
      {hasArrows ? (
        <>
          <IconButton
            icon="arrow-up"
            label={`Move ${preset.name} up`}
            disabled={index === 0}
            onPress={() => actions.movePreset(preset.id, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${preset.name} down`}
            disabled={index === presetCount - 1}
            onPress={() => actions.movePreset(preset.id, index + 1)}
          />
        </>
      ) : (
        <Pressable
          testID="drag-handle"
          accessible={false}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={startDrag}
          style={styles.handle}
        >
          <Icon name="reorder-three" size={26} color="foregroundTertiary" />
        </Pressable>
      )}
    </Card>
  );
}

export function PresetsScreen() {
  const actions = useActions();
  const presets = useAppState((state) => state.presets);
  const { usageText, openEditor } = useFreeLimit('presets', 'PresetEditor');
  const [hasArrows, setHasArrows] = useState(false);
  // Without the delay, the list's pan gesture would take over the swipe to go back.
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20));
  const header = (
    <StackHeader title="Presets">
      {presets.length > 1 && (
        <Button
          label={hasArrows ? 'Done' : 'Reorder'}
          variant="plain"
          isCompact
          onPress={() => setHasArrows(!hasArrows)}
        />
      )}
    </StackHeader>
  );

  const list = (
    <ReorderableList
      data={presets}
      keyExtractor={({ id }) => id}
      panGesture={panGesture}
      onReorder={({ from, to }) => actions.movePreset(presets[from].id, to)}
      renderItem={({ item, index }) => (
        <PresetRow preset={item} index={index} presetCount={presets.length} hasArrows={hasArrows} />
      )}
      ListHeaderComponent={<SectionTitle title="In button order" detail={usageText} />}
      ListHeaderComponentStyle={styles.listHeader}
      ListEmptyComponent={
        <EmptyState title="No presets" message="Add your usual drinks to log them with one tap." />
      }
      ListFooterComponent={
        presets.length > 1 ? <Footnote>Hold a handle and drag, or tap Reorder.</Footnote> : null
      }
      contentContainerStyle={styles.list}
    />
  );
  return (
    <Screen
      header={header}
      list={list}
      footer={<Button label="Add preset" icon="add" onPress={openEditor} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.lg },
  listHeader: { paddingBottom: spacing.sm },
  card: {
    marginBottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  handle: { width: sizes.target, height: 56, alignItems: 'center', justifyContent: 'center' },
});
