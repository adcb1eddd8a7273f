import {formatDate} from '~domain/dates';
import {formatCount} from '~domain/text';
import {getClockTime} from '~domain/time';

/** Returns "Day service", "Evening service" or "Night service" by the start time, or "Home care". */
export function formatServiceTitle({level, start}) {
  if (level === 'home') {
    return 'Home care';
  }
  if (start < '05:00' || start >= '21:00') {
    return 'Night service';
  }
  return start < '14:00' ? 'Day service' : 'Evening service';
}

export const formatPlannedHours = service =>
  formatCount(Number(service.plannedHours), 'hour');

/** Returns "18:30" for an offer that expires `today`, and otherwise "Tue 18:30". */
export function formatOfferDeadline({offerExpiresAt}, today) {
  const time = getClockTime(offerExpiresAt);
  return offerExpiresAt.startsWith(today)
    ? time
    : `${formatDate(offerExpiresAt, 'ccc')} ${time}`;
}

export const formatProviderName = service =>
  service.providerName || 'Care provider';

export const ASSIGNED_MESSAGE =
  'The service is yours. Find it in your schedule.';
