import { useFormatter } from '../../hooks/useFormatter';
import { useAppState } from '../../hooks/useRuntime';
import { createScheduledNotification } from '../../lib/notificationContent';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Column, Row, Text } from '../ui';
import { NotificationContent } from './NotificationContent';

/** Shows `reminder` as it would be delivered while the light is green. */
export function ReminderPreview({ reminder, coPilot }) {
  const styles = useStyles();
  const notification = createScheduledNotification(
    { kind: 'reminder', source: reminder, pace: { color: 'green' } },
    {
      record: { event: { coPilotSnapshot: coPilot }, entries: [] },
      presets: useAppState((state) => state.presets),
      formatter: useFormatter(),
    },
  );
  return (
    <Column gap="sm" accessible style={styles.preview}>
      <Text variant="eyebrow" color="foregroundTertiary">
        On your lock screen
      </Text>
      <NotificationContent notification={notification} />
      <Row gap="sm">
        {notification.buttons.map(({ label }, index) => (
          <Column key={index} isFlexible style={styles.button}>
            <Text variant="label" color="foregroundSecondary" isCentered numberOfLines={1}>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.cardInset },
  button: { padding: spacing.sm, borderRadius: radii.small, backgroundColor: colors.card },
}));
