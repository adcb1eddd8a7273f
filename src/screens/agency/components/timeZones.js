// The zones of the euro area, since the currency is the euro. The API accepts any IANA zone.
const EURO_AREA_ZONES =
  `Europe/Amsterdam Europe/Athens Atlantic/Azores Europe/Berlin
  Europe/Bratislava Europe/Brussels Atlantic/Canary Europe/Dublin Europe/Helsinki
  Europe/Lisbon Europe/Ljubljana Europe/Luxembourg Europe/Madrid Europe/Malta Asia/Nicosia
  Europe/Paris Europe/Riga Europe/Rome Europe/Sofia Europe/Tallinn Europe/Vienna
  Europe/Vilnius Europe/Zagreb`.split(/\s+/);

/** Returns "Amsterdam time" for Europe/Amsterdam. */
export const formatTimeZone = timeZone =>
  `${timeZone.split('/').at(-1).replaceAll('_', ' ')} time`;

/** Returns SelectField options, which always include `currentZone`. */
export const listTimeZoneOptions = currentZone =>
  [...new Set([...EURO_AREA_ZONES, currentZone])].map(value => ({
    value,
    label: formatTimeZone(value),
  }));
