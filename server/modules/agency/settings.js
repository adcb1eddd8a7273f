import {formatHundredths, parseHundredths} from '../../../domain/money.js';
import {updateRows} from '../../database/statements.js';
import {getAgency} from './queries.js';

export function readAgency(context) {
  const agency = getAgency(context);
  const {id, name, phone, timeZone, qualifications} = agency;
  const publicFields = {id, name, phone, timeZone, qualifications};
  if (context.actor.role !== 'agency') {
    return publicFields;
  }
  return {
    ...publicFields,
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
    registrationCode: agency.registrationCode,
  };
}

export function updateAgency(context, {vatRate, feePerHour, ...changes}) {
  updateRows(
    context,
    'agencies',
    {id: context.actor.agencyId},
    {
      ...changes,
      vatRateHundredths: parseHundredths(vatRate),
      feeCents: parseHundredths(feePerHour),
    },
  );
  return readAgency(context);
}
