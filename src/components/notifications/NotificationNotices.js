import { useActions } from '../../hooks/useActions';
import { useAppState, useServices } from '../../hooks/useRuntime';
import { canSystemDeliver } from '../../store/appStore';
import { PhoneSettingsButton } from '../app/PhoneSettingsButton';
import { Button, Notice } from '../ui';

/** Renders nothing while notifications work. */
export function PermissionNotice() {
  const actions = useActions();
  const permission = useAppState((state) => state.notifPermission);
  if (useAppState(canSystemDeliver)) return null;

  return (
    <Notice
      tone="yellow"
      icon="notifications-off-outline"
      title={
        permission === 'granted'
          ? 'Your phone didn’t accept the reminders'
          : 'Notifications are off'
      }
      message="Reminders will appear only inside the app, while it’s open."
    >
      {permission === 'unknown' ? (
        <Button
          label="Turn on notifications"
          variant="outlined"
          isCompact
          onPress={actions.requestNotificationPermission}
        />
      ) : (
        <PhoneSettingsButton />
      )}
    </Notice>
  );
}

export function ExactAlarmNotice() {
  const actions = useActions();
  const { systemSettings } = useServices();
  const isGranted = useAppState((state) => state.notifPermission === 'granted');
  if (!isGranted || !systemSettings.needsExactAlarmPermission) return null;

  return (
    <Notice
      icon="alarm-outline"
      title="Keep reminders on time"
      message="Android can deliver a reminder up to an hour late unless Purrpace is allowed under Alarms & reminders."
    >
      <Button
        label="Open Alarms & reminders"
        variant="outlined"
        isCompact
        onPress={actions.openExactAlarmSettings}
      />
    </Notice>
  );
}
