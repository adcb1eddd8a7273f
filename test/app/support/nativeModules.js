/** Registers fakes of the libraries' native modules, so that the libraries' own JavaScript runs in the tests. */
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createFakeBlobUtil} from './createFakeBlobUtil';

/** The state behind the fakes. */
export const device = {};

export function resetDevice() {
  Object.assign(device, {
    credentials: false,
    isConnected: true,
    files: new Map(),
    calendarPermission: 'authorized',
    calendars: [
      {id: '1', isPrimary: true, allowsModifications: false},
      {id: '2', isPrimary: false, allowsModifications: true},
      {id: '3', isPrimary: true, allowsModifications: true},
    ],
    events: [],
  });
}

const getNetworkState = () => ({
  type: device.isConnected ? 'wifi' : 'none',
  isConnected: device.isConnected,
});

export function setConnected(isConnected) {
  device.isConnected = isConnected;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', getNetworkState());
}

Object.assign(NativeModules, {
  ReactNativeBlobUtil: createFakeBlobUtil(device),
  RNBootSplash: {hide: jest.fn(async () => {})},
  RNCalendarEvents: {
    requestPermissions: async () => device.calendarPermission,
    findCalendars: async () => device.calendars,
    // The first name is Android's, the second iOS's.
    findById: async id => device.events[id] ?? null,
    findEventById: async id => device.events[id] ?? null,
    saveEvent: jest.fn(
      async (title, {id = device.events.length, ...details}) => {
        device.events[id] = {...device.events[id], title, ...details};
        return String(id);
      },
    ),
  },
  RNCConfigModule: {getConfig: () => ({config: {API_URL: device.apiUrl}})},
  RNCDatePicker: {open: jest.fn()},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNCNetInfo: {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    configure: jest.fn(),
    getCurrentState: async () => getNetworkState(),
  },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(async () => device.credentials),
    async setGenericPasswordForOptions(options, username, password) {
      device.credentials = {username, password};
    },
    resetGenericPasswordForOptions: jest.fn(async () => {
      device.credentials = false;
    }),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({success: true})),
  },
});
