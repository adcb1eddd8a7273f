import {RuleError} from '../../../domain/RuleError.js';
import {normalizeSearchText} from '../../../domain/text.js';
import {selectRow, selectValue} from '../../database/statements.js';

/** Returns the agency row with `qualifications` parsed. */
export function getAgency(context, agencyId = context.actor.agencyId) {
  const {qualificationsJson, ...agency} = selectRow(
    context,
    'SELECT * FROM agencies WHERE id = @agencyId',
    {agencyId},
  );
  return {...agency, qualifications: JSON.parse(qualificationsJson)};
}

export function findDefaultAgencyId(context) {
  return selectValue(context, 'SELECT id FROM agencies WHERE is_default');
}

/** Returns the agency's spelling of the qualification `name`, or throws a RuleError for `field`. */
export function resolveQualification(agency, name, field = 'qualification') {
  const qualification = agency.qualifications.find(
    candidate => normalizeSearchText(candidate) === normalizeSearchText(name),
  );
  if (!qualification) {
    throw new RuleError(
      `“${name}” is not a qualification here. Choose from: ${agency.qualifications.join(', ')}.`,
      {field},
    );
  }
  return qualification;
}
