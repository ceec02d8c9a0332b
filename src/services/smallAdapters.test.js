import { getNetworkStateAsync } from 'expo-network';
import { setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { localization } from './localization';
import { network } from './network';
import { paidStatusStore } from './paidStatusStore';
import { viewCapture } from './viewCapture';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 0, setItemAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'AQID') }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'DE', decimalSeparator: ',', digitGroupingSeparator: '.' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

test('network treats Wi-Fi without internet as offline', async () => {
  getNetworkStateAsync.mockResolvedValue({
    type: 'WIFI',
    isConnected: true,
    isInternetReachable: false,
  });
  expect(await network.isOnline()).toBe(false);
});

test('paidStatusStore stays readable while the phone is locked', async () => {
  await paidStatusStore.writeIsPaid(true);
  expect(setItemAsync).toHaveBeenCalledWith('paidStatus', 'paid', { keychainAccessible: 0 });
});

test('viewCapture asks for points on iOS and pixels on Android', async () => {
  await viewCapture.captureView('view', { widthPx: 1080, heightPx: 1350 });
  expect(captureRef.mock.lastCall[1].width).toBe(Platform.OS === 'ios' ? 540 : 1080);
});

test('localization numbers Monday as 1', () => {
  expect(localization.getLocale()).toMatchObject({ firstWeekday: 1, decimalSeparator: ',' });
});
