import {IANAZone} from 'luxon';

const DAY_MS = 86_400_000;
const MAX_CACHED_DAYS = 5000;

/** An IANAZone that caches its offset per UTC day, because each uncached lookup formats a date through Intl. */
class CachedZone extends IANAZone {
  offsetsByDay = new Map();

  getMidnightOffset(dayIndex) {
    if (!this.offsetsByDay.has(dayIndex)) {
      if (this.offsetsByDay.size >= MAX_CACHED_DAYS) {
        this.offsetsByDay.clear();
      }
      this.offsetsByDay.set(dayIndex, super.offset(dayIndex * DAY_MS));
    }
    return this.offsetsByDay.get(dayIndex);
  }

  offset(instant) {
    const dayIndex = Math.floor(instant / DAY_MS);
    const offset = this.getMidnightOffset(dayIndex);
    return offset === this.getMidnightOffset(dayIndex + 1)
      ? offset
      : super.offset(instant);
  }
}

const zonesByName = new Map();

/** Returns the Luxon zone of the IANA name `timeZone`. */
export function getZone(timeZone) {
  if (!zonesByName.has(timeZone)) {
    zonesByName.set(timeZone, new CachedZone(timeZone));
  }
  return zonesByName.get(timeZone);
}
