import {createContext, useContext, useMemo, useSyncExternalStore} from 'react';
import {getLocalDate} from '~domain/time';
import {getTickTime, subscribeToClock} from '~utils/clock';

/** `{token, startSession({token, user}), endSession()}`. */
export const SessionContext = createContext(null);

/** The response of GET /me, or null when signed out. */
export const UserContext = createContext(null);

export const useSession = () => useContext(SessionContext);

export const useUser = () => useContext(UserContext);

/** Returns the server time in epoch milliseconds, and re-renders twice a minute. */
export const useNow = () => useSyncExternalStore(subscribeToClock, getTickTime);

/** Returns today's date in the agency's time zone. */
export function useToday() {
  const now = useNow();
  const {timeZone} = useUser();
  return useMemo(() => getLocalDate(now, timeZone), [now, timeZone]);
}
