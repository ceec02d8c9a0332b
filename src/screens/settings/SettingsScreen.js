import {
  ExactAlarmNotice,
  PermissionNotice,
} from '../../components/notifications/NotificationNotices';
import {
  Card,
  ListGroup,
  ListRow,
  Pill,
  Screen,
  Section,
  SegmentedControl,
  SelectField,
  StackHeader,
} from '../../components/ui';
import { useActions } from '../../hooks/useActions';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppState, useSettings } from '../../hooks/useRuntime';
import {
  MODE_OPTIONS,
  THEME_LABELS,
  TONE_OPTIONS,
  UNIT_STANDARD_OPTIONS,
  VOLUME_UNIT_OPTIONS,
} from '../../lib/labels';
import { useThemeName } from '../../theme/ThemeProvider';

const DELETE_PROMPT = {
  title: 'Delete all data?',
  message:
    'Your events, entries, photos, co-pilots, presets, webhooks and achievements will be removed from this phone. Unless you’ve exported them, there is no other copy.',
  confirmLabel: 'Delete everything',
  isDestructive: true,
};

export function SettingsScreen({ navigation }) {
  const actions = useActions();
  const requestConfirmation = useConfirm();
  const settings = useSettings();
  const premium = useAppState((state) => state.premium);
  const isGranted = useAppState((state) => state.notifPermission === 'granted');
  const bindSetting = (name) => ({
    value: settings[name],
    onChange: (value) => actions.updateSettings({ [name]: value }),
  });

  async function deleteAllData() {
    if ((await requestConfirmation(DELETE_PROMPT)) && (await actions.deleteAllData()).ok) {
      navigation.popToTop();
    }
  }

  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ListGroup>
        <ListRow
          icon="sparkles-outline"
          title="Purrpace Plus"
          detail={premium ? 'Unlocked. Thank you!' : 'Unlock the extras, or restore a purchase'}
          onPress={() => navigation.navigate('Unlock')}
        />
        <ListRow
          icon="color-palette-outline"
          title="Theme"
          detail={THEME_LABELS[useThemeName()]}
          onPress={() => navigation.navigate('Theme')}
        />
      </ListGroup>
      <Section title="Display">
        <Card gap="lg">
          <SegmentedControl label="Mode" options={MODE_OPTIONS} {...bindSetting('mode')} />
          <SegmentedControl
            label="Tone"
            hint={TONE_OPTIONS.find(({ value }) => value === settings.tone).description}
            options={TONE_OPTIONS}
            {...bindSetting('tone')}
          />
          <SelectField
            label="Unit standard"
            options={UNIT_STANDARD_OPTIONS}
            {...bindSetting('unitStandard')}
          />
          <SegmentedControl
            label="Volume unit"
            options={VOLUME_UNIT_OPTIONS}
            {...bindSetting('volumeUnit')}
          />
        </Card>
      </Section>
      <Section title="Notifications">
        {isGranted && (
          <ListGroup>
            <ListRow
              icon="notifications-outline"
              title="Lock-screen reminders"
              trailing={<Pill tone="green" icon="checkmark" label="On" />}
              onPress={actions.openAppSettings}
            />
          </ListGroup>
        )}
        <PermissionNotice />
        <ExactAlarmNotice />
      </Section>
      <ListGroup
        title="Your data"
        footnote="Your history lives only on this phone. Export it before you change phones."
      >
        <ListRow
          icon="share-outline"
          tone="neutral"
          title="Export data"
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="download-outline"
          tone="neutral"
          title="Import data"
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow icon="trash-outline" tone="red" title="Delete all data" onPress={deleteAllData} />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="information-circle-outline"
          tone="neutral"
          title="About"
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </Screen>
  );
}
