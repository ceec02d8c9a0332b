import { StyleSheet } from 'react-native';
import { formatCount } from '../../lib/text';
import { sizes } from '../../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STAR_VALUES = [1, 2, 3, 4, 5];

function Star({ isFilled, size }) {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      color={isFilled ? 'primary' : 'foregroundTertiary'}
    />
  );
}

export function Stars({ rating, size = 15, isCompact }) {
  return (
    <Row accessible role="img" aria-label={`${rating} out of 5 stars`} style={styles.stars}>
      {(isCompact ? [1] : STAR_VALUES).map((starValue) => (
        <Star key={starValue} isFilled={starValue <= rating} size={size} />
      ))}
      {isCompact && <Text variant="label"> {rating}</Text>}
    </Row>
  );
}

/** Tapping the current rating again clears it. */
export function RatingField({ label, value, onChange }) {
  return (
    <Row justify="space-between" canWrap style={styles.stars}>
      <Text variant="label">{label}</Text>
      <Row role="radiogroup" aria-label={label} style={styles.stars}>
        {STAR_VALUES.map((starValue) => (
          <Touchable
            key={starValue}
            role="radio"
            aria-label={`${label}: ${formatCount(starValue, 'star')}`}
            aria-checked={starValue === value}
            pressDepth={0.2}
            onPress={() => onChange(starValue === value ? null : starValue)}
            style={styles.starButton}
          >
            <Star isFilled={starValue <= value} size={28} />
          </Touchable>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  stars: { gap: 0 },
  starButton: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
