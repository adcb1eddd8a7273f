/**
 * The current details of issuers and recipients. A party is
 * `{id, kind, details, missingFields, isVatLiable, isUnverified, isDeleted, hasLogin}`,
 * where `details` is what an invoice copies.
 */
import {listMissingBillingFields} from '../../../domain/billing.js';
import {PRIVATE_CLIENT_LABEL, ROLE_LABELS} from '../../../domain/labels.js';
import {findUnprintableCharacter} from '../../../domain/text.js';
import {selectRow, selectRows} from '../../database/statements.js';

const USER_COLUMNS = `u.id, u.role AS kind, u.name AS user_name,
  u.deleted_at IS NOT NULL AS is_deleted, u.password_hash IS NOT NULL AS has_login`;

function getPrintableName({userName = ''}) {
  return findUnprintableCharacter(userName) ? '' : userName;
}

function getIssuerName(row) {
  return row.businessName || getPrintableName(row) || ROLE_LABELS.provider;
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
    getIssuerName(row),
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

/** Lists `{id, name}` of the issuers whose `issuer_id` the SQL `idSelect` selects, in one query. */
export function listIssuerNames(context, idSelect) {
  return selectRows(
    context,
    `SELECT issuer_id, coalesce(p.business_name, (SELECT name FROM agencies WHERE id = issuer_id)) AS business_name,
       iif(p.business_name = '', (SELECT name FROM users WHERE id = issuer_id), '') AS user_name
     FROM (${idSelect}) LEFT JOIN provider_profiles p ON p.user_id = issuer_id`,
  ).map(row => ({id: row.issuerId, name: getIssuerName(row)}));
}

/** Lists the providers of the actor's agency who lack a billing field. The rule runs once per combination of present fields. */
export function listIncompleteProviderIds(context) {
  return selectRows(
    context,
    `SELECT p.business_name <> '' AS business_name, p.address <> '' AS address, p.iban <> '' AS iban,
       p.chamber_of_commerce_no <> '' AS chamber_of_commerce_no, p.vat_no <> '' AS vat_no,
       p.is_vat_liable AS vat_liable, json_group_array(u.id) AS ids_json
     FROM users u CROSS JOIN provider_profiles p ON p.user_id = u.id
     WHERE u.agency_id = @actorAgencyId AND u.role = 'provider' GROUP BY 1, 2, 3, 4, 5, 6`,
  )
    .filter(group => listMissingBillingFields(group).length > 0)
    .flatMap(group => JSON.parse(group.idsJson));
}
