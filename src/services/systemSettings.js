import { Linking, Platform } from 'react-native';

const ANDROID_14_API_LEVEL = 34;

export const systemSettings = {
  openAppSettings: () => Linking.openSettings(),

  // Android still lists an alarm that a force-stop has cleared, or that was set while inexact.
  canAlarmsBeStale: Platform.OS === 'android',

  // Android 14 and later deny exact alarms by default. Expo SDK 57 cannot read the permission.
  needsExactAlarmPermission: Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL,
  openExactAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
};
