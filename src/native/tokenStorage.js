import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const KEYCHAIN_OPTIONS = {service: 'com.curashift.app.session'};
const INSTALLATION_KEY = 'curashift.isInstalled';

export const tokenStorage = {
  async readToken() {
    // The iOS keychain survives an uninstall and AsyncStorage does not, so a token without this flag is a previous installation's.
    if (!(await AsyncStorage.getItem(INSTALLATION_KEY))) {
      await tokenStorage.clearToken();
      await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
    }
    const credentials = await getGenericPassword(KEYCHAIN_OPTIONS);
    return credentials ? credentials.password : null;
  },

  writeToken: token =>
    setGenericPassword('session', token, {
      ...KEYCHAIN_OPTIONS,
      // iOS can start an app while the device is locked. The token stays out of backups.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),

  clearToken: () => resetGenericPassword(KEYCHAIN_OPTIONS),
};
