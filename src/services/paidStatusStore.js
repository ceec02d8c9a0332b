import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'paidStatus';
// The default accessibility throws while the phone is locked, when notification buttons run.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const paidStatusStore = {
  readIsPaid: async () => (await getItemAsync(KEY, OPTIONS)) === 'paid',
  writeIsPaid: (isPaid) => setItemAsync(KEY, isPaid ? 'paid' : 'free', OPTIONS),
};
