import { StyleSheet } from 'react-native';
import { TONE_ROLES } from '../../theme/palettes';
import { useColors } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Pill({ label, icon, tone = 'primary' }) {
  const { container, content } = TONE_ROLES[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: useColors()[container] }]}>
      {icon && <Icon name={icon} size={16} color={content} />}
      <Text variant="label" color={content} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.round,
  },
});
