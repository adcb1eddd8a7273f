import {calculateHours} from '../../../domain/hours.js';
import {PRIVATE_CLIENT_LABEL} from '../../../domain/labels.js';
import {formatHundredths} from '../../../domain/money.js';
import {DAY_MS, formatInstant} from '../../../domain/time.js';

function redactClient(service) {
  Object.assign(service, {
    clientId: null,
    clientName: PRIVATE_CLIENT_LABEL,
    clientPhone: null,
    requesterId: null,
    requesterName: PRIVATE_CLIENT_LABEL,
    requesterPhone: null,
    address: null,
    postalCode: service.postalCode?.replaceAll(' ', '').slice(0, 4) ?? null,
    notes: '',
    cancelReason: null,
  });
}

function redactForProvider({actor, now}, row, service) {
  const isAssignee = row.providerId === actor.id && row.status === 'assigned';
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
    timesheet: row.timesheetId && {
      id: row.timesheetId,
      status: row.timesheetStatus,
      hours: formatHundredths(row.timesheetHoursHundredths),
      rejectReason: row.timesheetRejectReason,
    },
    version: row.version,
  };
  if (actor.role === 'provider') {
    redactForProvider(context, row, service);
  }
  return service;
}
