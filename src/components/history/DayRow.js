import { useFormatter } from '../../hooks/useFormatter';
import { formatCount, formatDate, joinDetails } from '../../lib/text';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { sizes, spacing } from '../../theme/tokens';
import { Card, Column, Icon, Row, Text } from '../ui';

/** A day's entries outside events. */
export function DayRow({ day, onPress }) {
  const styles = useStyles();
  const formatter = useFormatter();
  const otherCount = day.singleEntryCount - day.singleDrinkCount - day.singleWaterCount;
  const hasDrinks = day.singleDrinkCount > 0;
  const description = joinDetails([
    hasDrinks &&
      `${formatCount(day.singleDrinkCount, 'drink')}, ${formatter.formatAmount(day.singleGrams)}`,
    day.singleWaterCount > 0 && formatCount(day.singleWaterCount, 'water'),
    otherCount > 0 && formatCount(otherCount, 'other entry', 'other entries'),
  ]);
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <Text variant="label" color="foregroundSecondary" style={styles.date}>
          {formatDate(day.date, 'EEE d')}
        </Text>
        <Column isFlexible>
          <Text variant="detail" color={hasDrinks ? 'foreground' : 'foregroundSecondary'}>
            {description}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={16} color="foregroundTertiary" />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg - 2,
    backgroundColor: colors.background,
    boxShadow: 'none',
  },
  date: { minWidth: 48, flexShrink: 0 },
}));
