import { StyleSheet } from 'react-native';
import { TONE_ROLES } from '../../theme/palettes';
import { useColors } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** An inline message. `children` are its buttons. */
export function Notice({
  tone = 'primary',
  icon = 'information-circle-outline',
  title,
  message,
  children,
}) {
  const { container, content } = TONE_ROLES[tone];
  return (
    <Column gap="md" style={[styles.notice, { backgroundColor: useColors()[container] }]}>
      <Row align="flex-start" accessible aria-live="polite">
        <Icon name={icon} color={content} />
        <Column isFlexible>
          {title && <Text variant="strong">{title}</Text>}
          <Text variant="detail" color="foregroundSecondary">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.lg - 2, borderRadius: radii.card } });
