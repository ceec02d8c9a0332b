import { Platform } from 'react-native';
import appConfig from '../../../app.json';
import { IntroCard, ListGroup, ListRow, Screen, StackHeader } from '../../components/ui';

export function AboutScreen({ navigation }) {
  return (
    <Screen header={<StackHeader title="About" />}>
      <IntroCard
        mood="happy"
        title="Purrpace"
        message={`Drink no more than you meant to.\nVersion ${appConfig.expo.version}`}
      />
      <ListGroup title="Your privacy">
        <ListRow
          icon="phone-portrait-outline"
          tone="green"
          title="Kept on this phone"
          detail="Your history, photos and settings. There’s no account, server, analytics or advertising."
        />
        <ListRow
          icon="paper-plane-outline"
          title="Sent only if you ask"
          detail="Alerts go to webhooks that you set up. Cards and backups go where you share them."
        />
        <ListRow
          icon="cloud-outline"
          tone="neutral"
          title="Your phone’s own backup"
          detail={
            Platform.OS === 'ios'
              ? 'An iCloud or computer backup of your iPhone can include Purrpace’s photos. Use Export to keep your history.'
              : 'Purrpace opts out of Android’s cloud backup. Use Export to keep your history.'
          }
        />
        <ListRow
          icon="eye-outline"
          tone="neutral"
          title="On your lock screen"
          detail="Reminders show your light and total to anyone who sees your phone, unless its settings hide previews."
        />
      </ListGroup>
      <ListGroup footnote="Set in Figtree (SIL Open Font License), with Ionicons (MIT License).">
        <ListRow
          icon="heart-outline"
          tone="red"
          title="Safety and support"
          onPress={() => navigation.navigate('Safety')}
        />
      </ListGroup>
    </Screen>
  );
}
