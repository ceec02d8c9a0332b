import { RATING_LABELS } from '../../lib/labels';
import { Column, Grid, Stars, Text } from '../ui';

export function RatingSummary({ ratings }) {
  const categories = Object.keys(RATING_LABELS).filter((category) => ratings[category] !== null);
  return (
    <Grid
      items={categories}
      columnCount={categories.length === 3 ? 3 : 2}
      renderItem={(category) => (
        <Column>
          <Text variant="caption" color="foregroundSecondary">
            {RATING_LABELS[category]}
          </Text>
          <Stars rating={ratings[category]} />
        </Column>
      )}
    />
  );
}
