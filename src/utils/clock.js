/** The server's clock as the app knows it, so that a wrong device clock changes no rule. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import {MINUTE_MS} from '~domain/time';

const STORAGE_KEY = 'curashift.clockOffsetMs';
const TICK_INTERVAL_MS = 30_000;

const listeners = new Set();
let offsetMs = 0;
let tickTime = Date.now();
let timer = null;

export const getServerTime = (deviceTime = Date.now()) => deviceTime + offsetMs;

function emitTick() {
  tickTime = getServerTime();
  listeners.forEach(listener => listener());
}

/** Returns the server time of the latest tick. It is stable between ticks, as useSyncExternalStore requires. */
export const getTickTime = () => tickTime;

export function subscribeToClock(listener) {
  listeners.add(listener);
  timer ??= setInterval(emitTick, TICK_INTERVAL_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
      timer = null;
    }
  };
}

/** Adopts `serverTime` from a response, and ticks at once if the latest tick is over a minute off. */
export function synchronizeClock(serverTime) {
  offsetMs = serverTime - Date.now();
  if (Math.abs(serverTime - tickTime) > MINUTE_MS) {
    emitTick();
    AsyncStorage.setItem(STORAGE_KEY, String(offsetMs));
  }
}

export async function restoreClock() {
  offsetMs = Number(await AsyncStorage.getItem(STORAGE_KEY));
  emitTick();
}
