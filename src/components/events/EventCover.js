import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { summarizeEvent } from '../../domain/summaries';
import { useFormatter } from '../../hooks/useFormatter';
import { formatDate } from '../../lib/text';
import { PALETTES } from '../../theme/palettes';
import { PaletteContext, useThemeName } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Photo } from '../photos/Photo';
import { Cat, Column, LeadCard, Pill, Row, Text, Touchable, WrappingTitle } from '../ui';

const SHADE_COLORS = ['#00000000', '#000000B0', '#000000E0'];

function CoverText({ summary }) {
  const { formatTime } = useFormatter();
  return (
    <Column gap="xs">
      <Text variant="eyebrow" color="onPrimaryContainer">
        {formatDate(summary.date, 'EEE d MMMM yyyy')}
      </Text>
      <WrappingTitle>{summary.title}</WrappingTitle>
      <Text color="foregroundSecondary">
        {formatTime(summary.startedAt)} to {formatTime(summary.endedAt)}
      </Text>
      <Row>
        {summary.isWithinLimit ? (
          <Pill tone="green" icon="checkmark" label="Within your limit" />
        ) : (
          <Pill tone="red" icon="hand-left" label="Over your limit" />
        )}
      </Row>
    </Column>
  );
}

export function EventCover({ record }) {
  const navigation = useNavigation();
  const darkPalette = PALETTES[useThemeName()].dark;
  const summary = summarizeEvent(record);
  const { coverUri: fileName, title } = summary;

  if (!fileName) {
    return (
      <LeadCard>
        <Row align="flex-start" gap="xs">
          <Column isFlexible>
            <CoverText summary={summary} />
          </Column>
          <Cat mood={summary.isWithinLimit ? 'happy' : 'attentive'} size={68} />
        </Row>
      </LeadCard>
    );
  }
  return (
    <PaletteContext value={darkPalette}>
      <Touchable
        accessibilityHint="Opens the photo"
        pressDepth={0.02}
        onPress={() => navigation.navigate('PhotoViewer', { fileName, title })}
        style={styles.cover}
      >
        <Photo
          fileName={fileName}
          label="Cover photo"
          style={[StyleSheet.absoluteFill, styles.photo]}
        />
        <LinearGradient colors={SHADE_COLORS} locations={[0, 0.35, 1]} style={styles.shade}>
          <CoverText summary={summary} />
        </LinearGradient>
      </Touchable>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: 270,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.leadCard,
  },
  // Lifts the placeholder of a missing photo above the text.
  photo: { paddingBottom: 140 },
  shade: { padding: spacing.lg, paddingTop: 56 },
});
