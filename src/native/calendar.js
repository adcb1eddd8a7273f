import AsyncStorage from '@react-native-async-storage/async-storage';
import {Linking} from 'react-native';
import CalendarEvents from 'react-native-calendar-events';

let lastCall;

/** Without a calendarId Android writes to calendar 1, which can be read-only. */
async function findWritableCalendarId() {
  const calendars = (await CalendarEvents.findCalendars()).filter(
    candidate => candidate.allowsModifications,
  );
  if (calendars.length === 0) {
    throw new Error(
      'findCalendars returned no calendar with allowsModifications=true',
    );
  }
  return (calendars.find(candidate => candidate.isPrimary) ?? calendars[0]).id;
}

async function saveEvent({id, title, location, startsAt, endsAt}) {
  if ((await CalendarEvents.requestPermissions()) !== 'authorized') {
    return 'denied';
  }
  const details = {
    location: location ?? '',
    // The library parses only UTC with milliseconds.
    startDate: new Date(startsAt).toISOString(),
    endDate: new Date(endsAt).toISOString(),
  };
  const storageKey = `curashift.calendarEventId.${id}`;
  const eventId = await AsyncStorage.getItem(storageKey);
  const event = eventId && (await CalendarEvents.findEventById(eventId));
  // Android reuses event ids after its calendar storage is reset, so the start must match too.
  if (event && Date.parse(event.startDate) === Date.parse(startsAt)) {
    if ((event.location ?? '') !== details.location) {
      await CalendarEvents.saveEvent(title, {...details, id: eventId});
    }
    return 'exists';
  }
  const calendarId = await findWritableCalendarId();
  await AsyncStorage.setItem(
    storageKey,
    await CalendarEvents.saveEvent(title, {...details, calendarId}),
  );
  return 'added';
}

export const calendar = {
  /** Calls run in sequence, so a double tap adds one event. An existing event gets a changed `location`. */
  addEvent(event) {
    lastCall = Promise.allSettled([lastCall]).then(() => saveEvent(event));
    return lastCall;
  },
  openSettings: () => Linking.openSettings(),
};
