/** Converts a row of UNIT_SELECT to its API form. */
export function presentUnit(unit) {
  const {id, level, name, parentId, institutionId, costCenterCode} = unit;
  const {address, postalCode, city, locationId, arrivalInstructions} = unit;
  const fieldsByLevel = {
    institution: {
      billingAddress: address,
      postalCode,
      city,
      agencyId: unit.agencyId,
      status: unit.status,
    },
    location: {address, postalCode, city},
    department: {
      locationId,
      locationName: unit.locationName,
      locationArchived: unit.isParentArchived,
      arrivalInstructions,
    },
  };
  return {
    id,
    level,
    name,
    parentId,
    institutionId,
    institutionName: unit.institutionName,
    costCenterCode,
    inheritedCostCenterCode: unit.inheritedCostCenterCode,
    archived: unit.isArchived,
    ...fieldsByLevel[level],
  };
}
