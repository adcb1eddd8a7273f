import {addToDate, getPeriod} from '~domain/dates';

/** Lists this and the last month, quarter and year as `{label, from, to}`. */
export function listPeriodPresets(today) {
  return ['month', 'quarter', 'year'].flatMap(periodUnit =>
    ['This', 'Last'].map((prefix, offset) => ({
      label: `${prefix} ${periodUnit}`,
      ...getPeriod(addToDate(today, {[periodUnit]: -offset}), periodUnit),
    })),
  );
}

export function findPeriodPreset({from, to}, today) {
  return listPeriodPresets(today).find(
    preset => preset.from === from && preset.to === to,
  );
}
