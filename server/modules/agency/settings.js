import {isDeepStrictEqual} from 'node:util';
import {ROLES} from '../../../domain/constants.js';
import {formatHundredths, parseHundredths} from '../../../domain/money.js';
import {RuleError} from '../../../domain/RuleError.js';
import {assertState} from '../../core/errors.js';
import {createCode} from '../../core/identifiers.js';
import {selectRow, selectValue, updateRows} from '../../database/statements.js';
import {buildAppUrl} from '../notifications/queueMail.js';
import {applyQualificationList} from './qualifications.js';
import {getAgency} from './queries.js';
import {signalAgency} from './signalAgency.js';

function hasServices(context) {
  const sql = 'SELECT 1 FROM services WHERE agency_id = @actorAgencyId';
  return selectValue(context, sql) === 1;
}

function pickPublicFields({id, name, phone, timeZone, qualifications}) {
  return {id, name, phone, timeZone, qualifications};
}

export function readAgency(context) {
  const agency = getAgency(context);
  if (context.actor.role !== 'agency') {
    return pickPublicFields(agency);
  }
  const {registrationCode} = agency;
  return {
    ...pickPublicFields(agency),
    address: agency.address,
    postalCode: agency.postalCode,
    city: agency.city,
    chamberOfCommerceNo: agency.chamberOfCommerceNo,
    vatNo: agency.vatNo,
    iban: agency.iban,
    vatRate: formatHundredths(agency.vatRateHundredths),
    vatExemptionText: agency.vatExemptionText,
    paymentTermDays: agency.paymentTermDays,
    feePerHour: formatHundredths(agency.feeCents),
    registrationCode,
    registrationUrl: buildAppUrl(context, `/register?code=${registrationCode}`),
    isTimeZoneFixed: hasServices(context),
  };
}

/** Tells which set-up steps the agency has done. */
export function readAgencySetup(context) {
  return selectRow(
    context,
    `SELECT '' NOT IN (address, postal_code, city, phone) AS has_details,
       EXISTS (SELECT 1 FROM rates WHERE owner_id = a.id) AS has_rate,
       EXISTS (SELECT 1 FROM users WHERE agency_id = a.id AND role = 'provider'
         AND status = 'active' AND deleted_at IS NULL) AS has_provider,
       EXISTS (SELECT 1 FROM units WHERE agency_id = a.id)
         OR EXISTS (SELECT 1 FROM users WHERE agency_id = a.id AND role = 'client'
           AND deleted_at IS NULL) AS has_recipient,
       EXISTS (SELECT 1 FROM services WHERE agency_id = a.id) AS has_service
     FROM agencies a WHERE id = @actorAgencyId`,
  );
}

/** Returns the IANA spelling of `name`; throws if it differs from the agency's zone once a service exists. */
function resolveTimeZone(context, agency, name) {
  const {timeZone} = new Intl.DateTimeFormat('en', {
    timeZone: name,
  }).resolvedOptions();
  if (timeZone !== agency.timeZone && hasServices(context)) {
    throw new RuleError(
      'The time zone cannot change, because services are already planned in it.',
      {field: 'timeZone'},
    );
  }
  return timeZone;
}

export function updateAgency(context, input) {
  const {
    vatRate,
    feePerHour,
    timeZone,
    qualifications,
    previousQualifications,
    ...columns
  } = input;
  const previous = getAgency(context);
  assertState(
    !previousQualifications ||
      isDeepStrictEqual(previousQualifications, previous.qualifications),
    'The qualifications have just changed. Check them and try again.',
  );
  updateRows(
    context,
    'agencies',
    {id: previous.id},
    {
      ...columns,
      vatRateHundredths: parseHundredths(vatRate),
      feeCents: parseHundredths(feePerHour),
      timeZone: timeZone && resolveTimeZone(context, previous, timeZone),
      qualificationsJson:
        qualifications &&
        JSON.stringify(
          applyQualificationList(
            context,
            previous.qualifications,
            qualifications,
          ),
        ),
    },
  );
  const agency = readAgency(context);
  const isPublicChange = !isDeepStrictEqual(
    pickPublicFields(previous),
    pickPublicFields(agency),
  );
  signalAgency(context, isPublicChange ? ROLES : ['agency'], [
    'agency',
    'account',
    'organisation',
    'crm',
    'invoices',
  ]);
  return agency;
}

/** Replaces the registration code. The previous one stops working; accounts that used it stay. */
export function renewRegistrationCode(context) {
  return updateAgency(context, {registrationCode: createCode()});
}
