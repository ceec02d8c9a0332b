import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useActions } from '../../hooks/useActions';
import { useEndEvent } from '../../hooks/useEndEvent';
import { useAppState, useServices } from '../../hooks/useRuntime';
import { NotificationContent } from '../notifications/NotificationContent';
import { Button, IconButton, Row } from '../ui';
import { TopOverlay } from './TopOverlay';

/** Shows reminders and alerts inside the app, with the notification's text, picture and buttons. */
export function Banner() {
  const banner = useAppState((state) => state.banners[0]);
  const { haptics } = useServices();
  const actions = useActions();
  const endEvent = useEndEvent();

  useEffect(() => {
    if (!banner) return;
    if (!banner.isSilent) haptics.playEffect('warning');
    AccessibilityInfo.announceForAccessibility(`${banner.title}. ${banner.body}`);
  }, [banner, haptics]);

  async function handleButton(button) {
    const result =
      button.type === 'log' ? await actions.logEntry(button.entryValues) : await endEvent(button);
    if (result.ok) actions.dismissBanner(banner.id);
  }

  if (!banner) return null;
  return (
    <TopOverlay key={banner.id}>
      <NotificationContent notification={banner}>
        <IconButton
          icon="close"
          label="Dismiss"
          color="foregroundSecondary"
          onPress={() => actions.dismissBanner(banner.id)}
        />
      </NotificationContent>
      {banner.buttons.length > 0 && (
        <Row gap="sm">
          {banner.buttons.map((button, index) => (
            <Button
              key={index}
              label={button.label}
              variant="tonal"
              isFlexible
              onPress={() => handleButton(button)}
            />
          ))}
        </Row>
      )}
    </TopOverlay>
  );
}
