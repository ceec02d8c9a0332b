import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { PALETTES } from '../../theme/palettes';
import {
  createThemedStyles,
  PaletteContext,
  useColors,
  useThemeName,
} from '../../theme/ThemeProvider';
import { applyOpacity, radii, spacing } from '../../theme/tokens';
import { RatingSummary } from '../events/RatingSummary';
import { Photo } from '../photos/Photo';
import { Sticker } from '../stickers/Sticker';
import { Cat, Column, Divider, Figures, Icon, MainFigure, Row, Text, WrappingTitle } from '../ui';

function Glow() {
  const { primary } = useColors();
  return (
    <Svg width={260} height={260} style={useStyles().glow}>
      <Defs>
        <RadialGradient id="glow" cx={260} cy={0} r={260} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={primary} stopOpacity={0.38} />
          <Stop offset={1} stopColor={primary} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={260} height={260} fill="url(#glow)" />
    </Svg>
  );
}

function PhotoHeader({ fileName, onSettled }) {
  const styles = useStyles();
  const { card } = useColors();
  return (
    <View style={styles.photoHeader}>
      <Photo
        fileName={fileName}
        label="Cover photo"
        height={210}
        onSettled={onSettled}
        style={styles.photo}
      />
      <LinearGradient
        colors={[applyOpacity(card, 0), applyOpacity(card, 0.8), card]}
        locations={[0.4, 0.72, 0.97]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function CardBody({ content, stickerId, onPhotoSettled, ...viewProps }) {
  const styles = useStyles();
  const { title, date, mainFigure, figures, ratings, photoUri, notes } = content;
  return (
    // The captured view is opaque and square, because messengers fill transparency with black.
    <View collapsable={false} testID="share-card" style={styles.card} {...viewProps}>
      {photoUri ? <PhotoHeader fileName={photoUri} onSettled={onPhotoSettled} /> : <Glow />}
      <Row gap="sm" style={photoUri && styles.titleOverPhoto}>
        <Column isFlexible>
          {date && (
            <Text variant="eyebrow" color="onPrimaryContainer">
              {date}
            </Text>
          )}
          <WrappingTitle>{title ?? 'I’ve landed'}</WrappingTitle>
        </Column>
        {stickerId ? <Sticker stickerId={stickerId} size={96} /> : <Cat mood="happy" size={76} />}
      </Row>

      {mainFigure && (
        <Column>
          <MainFigure value={mainFigure.value} unit={mainFigure.label} />
          {mainFigure.caption && (
            <Text variant="detail" color="foregroundSecondary">
              {mainFigure.caption}
            </Text>
          )}
        </Column>
      )}
      {figures.length > 0 && (
        <>
          <Divider />
          <Figures figures={figures} />
        </>
      )}
      {ratings && (
        <>
          <Divider />
          <RatingSummary ratings={ratings} />
        </>
      )}
      {notes && (
        <Text color="foregroundSecondary" numberOfLines={6}>
          “{notes}”
        </Text>
      )}
      <Row gap="sm" style={styles.brand}>
        <Icon name="airplane" size={18} color="onPrimaryContainer" />
        <Text variant="subheading" color="onPrimaryContainer">
          Purrpace
        </Text>
      </Row>
    </View>
  );
}

/** Always drawn in the theme's dark palette. `ref` and `onLayout` go to the view to capture. */
export function ShareCard(props) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <PaletteContext value={PALETTES[useThemeName()].dark}>
        <CardBody {...props} />
      </PaletteContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: radii.leadCard, boxShadow: colors.floatingShadow },
  card: {
    minHeight: 260,
    gap: spacing.md + 2,
    padding: spacing.xl - 4,
    backgroundColor: colors.card,
  },
  glow: { position: 'absolute', top: 0, right: 0 },
  photoHeader: { position: 'absolute', top: 0, left: 0, right: 0 },
  // The gradient overlaps the photo's edge, which would otherwise show as a line in the image.
  photo: { marginBottom: 2, borderRadius: 0 },
  titleOverPhoto: { marginTop: 112 },
  brand: { marginTop: 'auto', paddingTop: spacing.md },
}));
