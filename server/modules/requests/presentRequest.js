import {formatHundredths} from '../../../domain/money.js';

/** Converts a getVisibleRequest row to its API form. Providers never receive it. */
export function presentRequest(row) {
  const filledCount = row.assignedCount + row.completedCount;
  return {
    id: row.id,
    status: row.status,
    requesterId: row.requesterId,
    requesterName: row.requesterName,
    level: row.level,
    unitId: row.targetId,
    institutionId: row.institutionId,
    institutionName: row.institutionName,
    locationName: row.locationName,
    departmentName: row.departmentName,
    clientName: row.clientName,
    city: row.city,
    locationCount: row.locationCount,
    firstDate: row.firstDate,
    lastDate: row.lastDate,
    start: row.startTime,
    end: row.endTime,
    repeat: JSON.parse(row.repeatJson),
    qualification: row.qualification,
    workerCount: row.workerCount,
    rate: formatHundredths(row.rateCents),
    rateSource: row.rateSource,
    // Null once the provider is no longer active and qualified, so that a copy omits them.
    preferredProvider: row.qualifiedProviderId && {
      id: row.qualifiedProviderId,
      name: row.qualifiedProviderName,
    },
    notes: row.notes,
    requestedCount: row.openCount + row.offeredCount + filledCount,
    filledCount,
    plannedCost: formatHundredths(row.totalCostCents),
    nextUnfilledStartsAt:
      row.nextUnfilledStartsAt &&
      new Date(row.nextUnfilledStartsAt).toISOString(),
  };
}
