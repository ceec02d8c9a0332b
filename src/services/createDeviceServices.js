import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { appState } from './appState';
import { billing } from './billing';
import { clock } from './clock';
import { files } from './files';
import { haptics } from './haptics';
import { createHttpClient } from './httpClient';
import { localization } from './localization';
import { logger } from './logger';
import { network } from './network';
import { createNotifier } from './notifier';
import { paidStatusStore } from './paidStatusStore';
import { photoPicker } from './photoPicker';
import { photoStore } from './photoStore';
import { random } from './random';
import { systemSettings } from './systemSettings';
import { createSystemUi } from './systemUi';
import { viewCapture } from './viewCapture';

export function createDeviceServices() {
  return {
    appState,
    billing,
    clock,
    DateTimePicker,
    files,
    haptics,
    httpClient: createHttpClient(clock),
    keyValueStore: AsyncStorage,
    localization,
    logger,
    network,
    notifier: createNotifier(photoStore),
    paidStatusStore,
    photoPicker,
    photoStore,
    random,
    systemSettings,
    systemUi: createSystemUi(),
    viewCapture,
  };
}
