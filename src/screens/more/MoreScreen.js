import { LevelCard } from '../../components/achievements/LevelCard';
import { ListGroup, ListRow, Screen, TabHeader } from '../../components/ui';
import { useAppState } from '../../hooks/useRuntime';

export function MoreScreen({ navigation }) {
  const progress = useAppState((state) => state.progress);
  const createOpener = (screenName) => () => navigation.navigate(screenName);
  return (
    <Screen isTab header={<TabHeader title="More" />}>
      {progress && <LevelCard progress={progress} onPress={createOpener('Achievements')} />}
      <ListGroup title="Your nights">
        <ListRow
          icon="airplane-outline"
          title="Co-pilots"
          detail="Pace, limit, reminders and alerts"
          onPress={createOpener('CoPilots')}
        />
        <ListRow
          icon="grid-outline"
          title="Presets"
          detail="Your one-tap drinks"
          onPress={createOpener('Presets')}
        />
        <ListRow
          icon="paper-plane-outline"
          title="Webhooks"
          detail="Let an alert message a friend"
          onPress={createOpener('Webhooks')}
        />
      </ListGroup>
      <ListGroup title="Activities">
        <ListRow
          icon="water-outline"
          tone="water"
          title="Hydration"
          onPress={createOpener('Hydration')}
        />
        <ListRow
          icon="leaf-outline"
          tone="green"
          title="Sober challenge"
          onPress={createOpener('SoberChallenge')}
        />
        <ListRow
          icon="ribbon-outline"
          title="Achievements"
          onPress={createOpener('Achievements')}
        />
        <ListRow icon="flask-outline" tone="neutral" title="Lab" onPress={createOpener('Lab')} />
      </ListGroup>
      <ListGroup title="Purrpace">
        <ListRow
          icon="settings-outline"
          tone="neutral"
          title="Settings"
          onPress={createOpener('Settings')}
        />
        <ListRow
          icon="heart-outline"
          tone="red"
          title="Safety and support"
          onPress={createOpener('Safety')}
        />
      </ListGroup>
    </Screen>
  );
}
