import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppState } from '../hooks/useRuntime';
import { AchievementsScreen } from '../screens/achievements/AchievementsScreen';
import { SoberChallengeScreen } from '../screens/challenges/SoberChallengeScreen';
import { CoPilotEditorScreen } from '../screens/coPilots/CoPilotEditorScreen';
import { CoPilotsScreen } from '../screens/coPilots/CoPilotsScreen';
import { EntryEditorScreen } from '../screens/entries/EntryEditorScreen';
import { ActiveEventEditorScreen } from '../screens/events/ActiveEventEditorScreen';
import { EventDetailScreen } from '../screens/events/EventDetailScreen';
import { EventEditorScreen } from '../screens/events/EventEditorScreen';
import { EventSummaryScreen } from '../screens/events/EventSummaryScreen';
import { DayScreen } from '../screens/history/DayScreen';
import { HydrationScreen } from '../screens/hydration/HydrationScreen';
import { LabScreen } from '../screens/lab/LabScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { PresetEditorScreen } from '../screens/presets/PresetEditorScreen';
import { PresetsScreen } from '../screens/presets/PresetsScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { ExportScreen } from '../screens/settings/ExportScreen';
import { ImportScreen } from '../screens/settings/ImportScreen';
import { SafetyScreen } from '../screens/settings/SafetyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ThemeScreen } from '../screens/settings/ThemeScreen';
import { UnlockScreen } from '../screens/settings/UnlockScreen';
import { ShareCardScreen } from '../screens/share/ShareCardScreen';
import { WebhookEditorScreen } from '../screens/webhooks/WebhookEditorScreen';
import { WebhooksScreen } from '../screens/webhooks/WebhooksScreen';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

const ONBOARDING_SCREENS = { Onboarding: OnboardingScreen };

const APP_SCREENS = {
  Tabs: MainTabs,
  About: AboutScreen,
  Achievements: AchievementsScreen,
  ActiveEventEditor: ActiveEventEditorScreen,
  CoPilotEditor: CoPilotEditorScreen,
  CoPilots: CoPilotsScreen,
  Day: DayScreen,
  EntryEditor: EntryEditorScreen,
  EventDetail: EventDetailScreen,
  EventEditor: EventEditorScreen,
  EventSummary: EventSummaryScreen,
  Export: ExportScreen,
  Hydration: HydrationScreen,
  Import: ImportScreen,
  Lab: LabScreen,
  PhotoViewer: PhotoViewerScreen,
  PresetEditor: PresetEditorScreen,
  Presets: PresetsScreen,
  Safety: SafetyScreen,
  Settings: SettingsScreen,
  ShareCard: ShareCardScreen,
  SoberChallenge: SoberChallengeScreen,
  Theme: ThemeScreen,
  Unlock: UnlockScreen,
  WebhookEditor: WebhookEditorScreen,
  Webhooks: WebhooksScreen,
};

/** No screen is a native modal, which on iOS would cover the toast and the banner. */
export function RootStack() {
  const isOnboarded = useAppState((state) => state.settings.firstUsedAt !== null);
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {Object.entries(isOnboarded ? APP_SCREENS : ONBOARDING_SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
