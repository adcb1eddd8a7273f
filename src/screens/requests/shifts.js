import {formatTimeRange} from '~domain/time';

const UNIT_SHIFTS = [
  {label: 'Day', icon: 'weather-sunny', start: '07:00', end: '15:00'},
  {label: 'Evening', icon: 'weather-sunset', start: '15:00', end: '23:00'},
  {label: 'Night', icon: 'weather-night', start: '23:00', end: '07:00'},
];

const HOME_SHIFTS = [
  {label: 'Morning', icon: 'weather-sunset-up', start: '09:00', end: '11:00'},
  {label: 'Afternoon', icon: 'weather-sunny', start: '14:00', end: '16:00'},
  {label: 'Evening', icon: 'weather-night', start: '19:00', end: '21:00'},
];

/** Lists the time presets of a request level. */
export const listShifts = level =>
  level === 'home' ? HOME_SHIFTS : UNIT_SHIFTS;

export const findShift = ({level, start, end}) =>
  listShifts(level).find(shift => shift.start === start && shift.end === end);

/** Returns "Night" for the times of a preset, and "08:30–17:00" for others. */
export const formatShift = request =>
  findShift(request)?.label ?? formatTimeRange(request);
