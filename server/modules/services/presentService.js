import {calculateHours} from '../../../domain/hours.js';
import {PRIVATE_CLIENT_LABEL} from '../../../domain/labels.js';
import {formatHundredths} from '../../../domain/money.js';
import {DAY_MS, formatInstant} from '../../../domain/time.js';

/** How many characters of a client's postal code every provider may read. */
export const PUBLIC_POSTAL_CODE_LENGTH = 4;

function redactClient(service) {
  Object.assign(service, {
    clientId: null,
    clientName: PRIVATE_CLIENT_LABEL,
    clientPhone: null,
    requesterId: null,
    requesterName: PRIVATE_CLIENT_LABEL,
    requesterPhone: null,
    address: null,
    postalCode:
      service.postalCode
        ?.replaceAll(' ', '')
        .slice(0, PUBLIC_POSTAL_CODE_LENGTH) ?? null,
    notes: '',
    cancelReason: null,
  });
}

function redactOtherProvider(service) {
  Object.assign(service, {
    offeredToId: null,
    offerExpiresAt: null,
    providerId: null,
    providerName: null,
    providerPhone: null,
    cancelReason: null,
    timesheet: null,
  });
}

function redactForProvider({actor, now}, row, service) {
  const providerId = row.providerId ?? row.offeredToId;
  const isAssignee = providerId === actor.id && row.status === 'assigned';
  if (providerId !== actor.id && row.status !== 'open') {
    redactOtherProvider(service);
  }
  if (!isAssignee) {
    service.requesterPhone = null;
  }
  if (row.level === 'home' && !(isAssignee && now <= row.endsAt + DAY_MS)) {
    redactClient(service);
  }
}

/**
 * Converts a SERVICE_SELECT row to what the actor may read of it. Every service
 * in every response passes through this function, which holds the privacy rules.
 */
export function presentService(context, row) {
  const {actor} = context;
  const isProviderReachable =
    row.status === 'offered' || row.status === 'assigned';
  const service = {
    id: row.id,
    requestId: row.requestId,
    requesterId: row.requesterId,
    requesterName: row.requesterName,
    requesterRole: row.requesterRole,
    requesterPhone: row.requesterPhone,
    level: row.level,
    institutionId: row.institutionId,
    institutionName: row.institutionName,
    locationId: row.locationId,
    locationName: row.locationName,
    departmentId: row.departmentId,
    departmentName: row.departmentName,
    clientId: row.clientId,
    clientName: row.clientName,
    clientPhone: row.clientPhone,
    isVerified: row.isVerified,
    address: row.address,
    postalCode: row.postalCode,
    city: row.city,
    cities: row.citiesJson && JSON.parse(row.citiesJson).sort(),
    arrivalInstructions: row.arrivalInstructions,
    date: row.date,
    start: row.start,
    end: row.end,
    startsAt: new Date(row.startsAt).toISOString(),
    endsAt: new Date(row.endsAt).toISOString(),
    qualification: row.qualification,
    rate: formatHundredths(row.rateCents),
    feePerHour:
      actor.role === 'provider' ? null : formatHundredths(row.feeCents),
    plannedHours: formatHundredths(calculateHours(row.startsAt, row.endsAt)),
    plannedCost: formatHundredths(row.plannedCostCents),
    notes: row.notes,
    status: row.status,
    offeredToId: row.offeredToId,
    offerExpiresAt: formatInstant(row.offerExpiresAt, actor.timeZone),
    providerId: row.providerId,
    providerName: row.providerName,
    providerPhone:
      isProviderReachable || actor.role === 'agency' ? row.providerPhone : null,
    cancelReason: row.cancelReason,
    timesheet: row.providerId &&
      row.timesheetId && {
        id: row.timesheetId,
        status: row.timesheetStatus,
        hours: formatHundredths(row.timesheetHoursHundredths),
        rejectReason: row.timesheetRejectReason,
      },
    version: row.version,
    hasOverlap: row.hasOverlap,
    positionCount: row.positionCount,
  };
  if (actor.role === 'provider') {
    redactForProvider(context, row, service);
  }
  return service;
}
