import { Photo } from '../photos/Photo';
import { Cat, Column, Row, Text } from '../ui';

export function NotificationContent({ notification, children }) {
  return (
    <>
      <Row gap="sm">
        <Cat mood={notification.kind === 'alert' ? 'concerned' : 'attentive'} size={44} />
        <Column isFlexible>
          <Text variant="strong">{notification.title}</Text>
          <Text variant="detail" color="foregroundSecondary">
            {notification.body}
          </Text>
        </Column>
        {children}
      </Row>
      {notification.photoUri && (
        <Photo fileName={notification.photoUri} label="Reminder picture" height={120} />
      )}
    </>
  );
}
