import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { sortEntries } from '../../domain/entries';
import { useFormatter } from '../../hooks/useFormatter';
import { describeEntryAmount, describeServing } from '../../lib/entryText';
import { ENTRY_TYPE_LABELS } from '../../lib/labels';
import { joinDetails } from '../../lib/text';
import { spacing } from '../../theme/tokens';
import { Photo } from '../photos/Photo';
import { Sticker } from '../stickers/Sticker';
import { Icon, IconTile, ListGroup, ListRow, Row, Text, Touchable } from '../ui';

const TYPE_TONES = { drink: 'primary', water: 'water' };

/** The symbol of an entry or preset: its emoji, or else the icon of its `type`. */
export function EntrySymbol({ type, emoji }) {
  return (
    <IconTile name={ENTRY_TYPE_LABELS[type].icon} tone={TYPE_TONES[type] ?? 'neutral'} size={38}>
      {emoji ? (
        <Text aria-hidden variant="heading" maxFontSizeMultiplier={1}>
          {emoji}
        </Text>
      ) : null}
    </IconTile>
  );
}

const TimelineRow = memo(function TimelineRow({ entry }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const timeText = formatter.formatTime(entry.at);
  const detail = joinDetails([
    entry.type === 'drink' && describeServing(entry, formatter),
    describeEntryAmount(entry, formatter),
    entry.text,
  ]);
  return (
    <>
      <ListRow
        aria-label={`Edit ${entry.name} at ${timeText}. ${detail}`}
        leading={<EntrySymbol {...entry} />}
        title={entry.name}
        detail={detail}
        trailing={
          <Row gap="xs">
            <Text variant="label" color="foregroundSecondary">
              {timeText}
            </Text>
            <Icon name="chevron-forward" size={16} color="foregroundTertiary" />
          </Row>
        }
        onPress={() => navigation.navigate('EntryEditor', { entry })}
      >
        {entry.stickerId && <Sticker stickerId={entry.stickerId} size={84} />}
      </ListRow>
      {entry.photoUri && (
        <Touchable
          aria-label="View photo"
          pressDepth={0.02}
          onPress={() =>
            navigation.navigate('PhotoViewer', {
              fileName: entry.photoUri,
              title: entry.text ?? entry.name,
            })
          }
          style={styles.photo}
        >
          <Photo fileName={entry.photoUri} label={entry.text ?? entry.name} height={150} />
        </Touchable>
      )}
    </>
  );
});

export function Timeline({ title = 'Timeline', entries, isNewestFirst, emptyMessage, onAdd }) {
  const sortedEntries = isNewestFirst ? sortEntries(entries).reverse() : sortEntries(entries);
  return (
    <ListGroup title={title}>
      {entries.length === 0 && (
        <ListRow icon="list-outline" tone="neutral" title="Nothing logged" detail={emptyMessage} />
      )}
      {sortedEntries.map((entry) => (
        <TimelineRow key={entry.id} entry={entry} />
      ))}
      {onAdd && <ListRow icon="add" title="Add entry" onPress={onAdd} />}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ photo: { marginBottom: spacing.md } });
