import {NativeModules} from 'react-native';
import {tokenStorage} from '~native/tokenStorage';
import {device} from './support/nativeModules';

test('a token is readable until it is cleared', async () => {
  expect(await tokenStorage.readToken()).toBeNull();
  await tokenStorage.writeToken('token');
  expect(await tokenStorage.readToken()).toBe('token');
  await tokenStorage.clearToken();
  expect(await tokenStorage.readToken()).toBeNull();
});

test('the token of a previous installation is removed, also when the first attempt fails', async () => {
  device.credentials = {username: 'session', password: 'previous-token'};
  NativeModules.RNKeychainManager.resetGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('Keychain is locked'),
  );

  await expect(tokenStorage.readToken()).rejects.toThrow('locked');
  expect(await tokenStorage.readToken()).toBeNull();
  expect(device.credentials).toBe(false);
});
