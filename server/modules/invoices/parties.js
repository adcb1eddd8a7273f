/**
 * The current details of issuers and recipients. A party is
 * `{id, kind, details, missingFields, isVatLiable, isUnverified, isDeleted, hasLogin}`,
 * where `details` is what an invoice copies.
 */
import {listMissingBillingFields} from '../../../domain/billing.js';
import {PRIVATE_CLIENT_LABEL, ROLE_LABELS} from '../../../domain/labels.js';
import {findUnprintableCharacter} from '../../../domain/text.js';
import {selectRow} from '../../database/statements.js';

const USER_COLUMNS = `u.id, u.role AS kind, u.name AS user_name,
  u.deleted_at IS NOT NULL AS is_deleted, u.password_hash IS NOT NULL AS has_login`;

function getPrintableName({userName = ''}) {
  return findUnprintableCharacter(userName) ? '' : userName;
}

function createParty(row, name, missingFields) {
  return {
    id: row.id,
    kind: row.kind,
    isVatLiable: row.isVatLiable,
    isUnverified: row.isUnverified,
    isDeleted: row.isDeleted,
    hasLogin: row.hasLogin,
    missingFields,
    details: {
      name,
      address: row.address ?? '',
      postalCode: row.postalCode ?? '',
      city: row.city ?? '',
      chamberOfCommerceNo: row.chamberOfCommerceNo ?? '',
      vatNo: row.vatNo ?? '',
      iban: row.iban ?? '',
    },
  };
}

/** `id` is a provider's, or that of `agency`. */
export function loadIssuer(context, agency, id) {
  const row =
    id === agency.id
      ? {
          ...agency,
          kind: 'agency',
          businessName: agency.name,
          isVatLiable: true,
        }
      : selectRow(
          context,
          `SELECT ${USER_COLUMNS}, p.business_name, p.address, p.postal_code, p.city,
             p.chamber_of_commerce_no, p.is_vat_liable, p.vat_no, p.iban
           FROM users u LEFT JOIN provider_profiles p ON p.user_id = u.id WHERE u.id = @id`,
          {id},
        );
  return createParty(
    row,
    row.businessName || getPrintableName(row) || ROLE_LABELS.provider,
    listMissingBillingFields({...row, vatLiable: row.isVatLiable}),
  );
}

/** `id` is an institution's or a client's. */
export function loadRecipient(context, id) {
  const row =
    selectRow(
      context,
      `SELECT id, level AS kind, name AS billing_name, address, postal_code, city,
         status = 'pending' OR (status = 'blocked' AND EXISTS (
           SELECT 1 FROM contact_blocks WHERE contact_id = @id AND previous_status = 'pending')) AS is_unverified
       FROM units WHERE id = @id`,
      {id},
    ) ??
    selectRow(
      context,
      `SELECT ${USER_COLUMNS}, p.billing_name, p.home_address AS address, p.postal_code, p.city
       FROM users u LEFT JOIN client_profiles p ON p.user_id = u.id WHERE u.id = @id`,
      {id},
    );
  const name = row.billingName || getPrintableName(row);
  return createParty(
    row,
    name || PRIVATE_CLIENT_LABEL,
    [!name && 'billing name', !row.address && 'address'].filter(Boolean),
  );
}
