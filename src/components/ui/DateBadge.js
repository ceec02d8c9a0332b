import { View } from 'react-native';
import { formatDate } from '../../lib/text';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';
import { Text } from './Text';

export function DateBadge({ date }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="eyebrow" color="onPrimary" isCentered style={styles.month}>
        {formatDate(date, 'MMM')}
      </Text>
      <Text variant="heading" isCentered maxFontSizeMultiplier={1.4} style={styles.day}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 48,
    overflow: 'hidden',
    borderRadius: radii.small + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  month: { paddingHorizontal: 4, paddingVertical: 1, backgroundColor: colors.primary },
  day: { paddingVertical: 3 },
}));
