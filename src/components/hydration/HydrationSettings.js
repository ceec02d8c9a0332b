import { HYDRATION_TARGET_ML_RANGE } from '../../domain/schemas/activities';
import { useActions } from '../../hooks/useActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useRuntime';
import { formatCount } from '../../lib/text';
import { PermissionNotice } from '../notifications/NotificationNotices';
import { Card, Section, Stepper, SwitchRow } from '../ui';

const TARGET_STEP_ML = 250;

export function HydrationSettings({ targetMl }) {
  const actions = useActions();
  const formatter = useFormatter();
  const { hydrationReminders: reminders } = useSettings();
  const bindReminder = (name) => ({
    value: reminders[name],
    onChange: (value) =>
      actions.updateSettings({ hydrationReminders: { ...reminders, [name]: value } }),
  });
  return (
    <Section title="Your plan">
      <Card>
        <Stepper
          label="Daily target"
          step={TARGET_STEP_ML}
          {...HYDRATION_TARGET_ML_RANGE}
          formatValue={formatter.formatVolume}
          value={targetMl}
          onChange={actions.setHydrationTarget}
        />
        <SwitchRow
          icon="notifications-outline"
          tone="water"
          title="Daily reminders"
          detail="With a Water button on the lock screen"
          {...bindReminder('enabled')}
        />
        {reminders.enabled && (
          <>
            <PermissionNotice />
            <Stepper
              label="From"
              min={0}
              max={reminders.endHour}
              formatValue={formatter.formatHour}
              {...bindReminder('startHour')}
            />
            <Stepper
              label="Until"
              min={reminders.startHour}
              max={23}
              formatValue={formatter.formatHour}
              {...bindReminder('endHour')}
            />
            <Stepper
              label="Every"
              hint="They pause during an event, and stop if you neither tap one nor open the app for several days."
              min={1}
              max={6}
              formatValue={(hours) => formatCount(hours, 'hour')}
              {...bindReminder('intervalHours')}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
