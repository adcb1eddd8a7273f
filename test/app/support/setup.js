import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';
import {configure} from '@testing-library/react-native';
import {resetDevice} from './nativeModules';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({asyncUtilTimeout: 30_000});

beforeEach(() => {
  jest.clearAllMocks();
  clearAllMockStorages();
  resetDevice();
});
