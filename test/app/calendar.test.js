import {NativeModules} from 'react-native';
import {calendar} from '~native/calendar';
import {device} from './support/nativeModules';

const EVENT = {
  id: 'service-1',
  title: 'Nurse · Lindenhof',
  location: 'Lindenlaan 12',
  startsAt: '2026-07-14T23:00:00+02:00',
  endsAt: '2026-07-15T05:00:00Z',
};

test('a double tap adds one event, in UTC, to the primary writable calendar', async () => {
  expect(
    await Promise.all([calendar.addEvent(EVENT), calendar.addEvent(EVENT)]),
  ).toEqual(['added', 'exists']);
  expect(device.events).toEqual([
    {
      title: EVENT.title,
      location: EVENT.location,
      calendarId: '3',
      startDate: '2026-07-14T21:00:00.000Z',
      endDate: '2026-07-15T05:00:00.000Z',
    },
  ]);
});

test('an existing event gets a changed location', async () => {
  await calendar.addEvent({...EVENT, location: null});

  expect(await calendar.addEvent(EVENT)).toBe('exists');
  expect(device.events).toMatchObject([{location: EVENT.location}]);
});

test.each([
  ['was deleted', []],
  [
    'has given its id to another event',
    [{title: 'Dentist', startDate: '2026-01-01T09:00:00.000Z'}],
  ],
])('an event that %s is added again', async (_, remainingEvents) => {
  await calendar.addEvent(EVENT);
  device.events = [...remainingEvents];

  expect(await calendar.addEvent(EVENT)).toBe('added');
  expect(device.events).toMatchObject([
    ...remainingEvents,
    {title: EVENT.title},
  ]);
});

test('addEvent rejects when no calendar is writable', async () => {
  device.calendars = [{id: '1', allowsModifications: false}];

  await expect(calendar.addEvent(EVENT)).rejects.toThrow('allowsModifications');
  expect(device.events).toEqual([]);
});

test('addEvent succeeds after a failed save', async () => {
  NativeModules.RNCalendarEvents.saveEvent.mockRejectedValueOnce(
    new Error('Unable to save event'),
  );

  await expect(calendar.addEvent(EVENT)).rejects.toThrow('Unable to save');
  expect(await calendar.addEvent(EVENT)).toBe('added');
});
