import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { EntrySymbol } from '../../components/entries/Timeline';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Icon,
  IconButton,
  ListRow,
  Screen,
  Section,
  StackHeader,
} from '../../components/ui';
import { calculateAlcoholGrams } from '../../domain/alcohol';
import { useActions } from '../../hooks/useActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useFreeLimit } from '../../hooks/useFreeLimit';
import { useAppState } from '../../hooks/useRuntime';
import { describeServing } from '../../lib/entryText';
import { joinDetails } from '../../lib/text';
import { sizes, spacing } from '../../theme/tokens';

function describePreset(preset, formatter) {
  if (preset.kind === 'drink') {
    return joinDetails([
      describeServing(preset, formatter),
      formatter.formatAmount(calculateAlcoholGrams(preset)),
    ]);
  }
  return preset.kind === 'water' ? formatter.formatVolume(preset.volumeMl) : 'Snack or meal';
}

function PresetRow({ preset, index, presetCount, hasArrows }) {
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
        <Sortable.Handle>
          <View style={styles.handle}>
            <Icon name="reorder-three" size={26} color="foregroundTertiary" />
          </View>
        </Sortable.Handle>
      )}
    </Card>
  );
}

export function PresetsScreen() {
  const actions = useActions();
  const presets = useAppState((state) => state.presets);
  const { usageText, openEditor } = useFreeLimit('presets', 'PresetEditor');
  const [hasArrows, setHasArrows] = useState(false);
  const scrollRef = useAnimatedRef();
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

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      footer={<Button label="Add preset" icon="add" onPress={openEditor} />}
    >
      {presets.length === 0 ? (
        <EmptyState title="No presets" message="Add your usual drinks to log them with one tap." />
      ) : (
        <Section
          title="In button order"
          detail={usageText}
          footnote="Hold a handle and drag, or tap Reorder."
        >
          <Sortable.Grid
            data={presets}
            customHandle
            rowGap={spacing.sm}
            activeItemScale={1.03}
            scrollableRef={scrollRef}
            itemEntering={null}
            itemExiting={null}
            onDragEnd={({ fromIndex, toIndex }) =>
              actions.movePreset(presets[fromIndex].id, toIndex)
            }
            renderItem={({ item }) => (
              <PresetRow
                preset={item}
                index={presets.indexOf(item)}
                presetCount={presets.length}
                hasArrows={hasArrows}
              />
            )}
          />
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  handle: { width: sizes.target, height: 56, alignItems: 'center', justifyContent: 'center' },
});
