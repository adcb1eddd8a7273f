import {
  createDepartment,
  createInstitution,
  createLocation,
} from '../builders.js';

const AGENCY_RATES = {
  'Care assistant': '32.00',
  'Certified care worker': '37.50',
  Nurse: '42.00',
  'Specialist nurse': '54.00',
  'Support worker': '35.00',
};

/** Adds rates, cost centres, further units and a second institution to the base data. Returns the new units and their admin. */
export async function createUnits({
  coordinator,
  admin,
  institution,
  locationA,
  locationB,
  departmentA,
}) {
  for (const [qualification, rate] of Object.entries(AGENCY_RATES)) {
    await coordinator.put('/rates', {level: 'agency', qualification, rate});
  }
  for (const [{level, id}, rate] of [
    [institution, '44.00'],
    [locationA, '46.00'],
  ]) {
    await admin.put('/rates', {
      level,
      unitId: id,
      qualification: 'Nurse',
      rate,
    });
  }
  await admin.patch(`/locations/${locationA.id}`, {costCenterCode: '4100'});
  await admin.patch(`/locations/${locationB.id}`, {costCenterCode: '4200'});
  await admin.patch(`/departments/${departmentA.id}`, {
    costCenterCode: '4120',
    arrivalInstructions:
      'Use the side entrance and report to the team office on the second floor.',
  });
  const thirdLocation = await createLocation(admin, institution, {
    name: 'De Wiekslag',
    address: 'Molenweg 31',
    postalCode: '3995 AX',
    city: 'Houten',
  });
  await createDepartment(admin, thirdLocation, {name: 'Day care'});

  const {admin: otherAdmin, institution: otherInstitution} =
    await createInstitution(coordinator, {
      name: 'Riverside Care Group',
      billingAddress: 'Eemplein 20',
      postalCode: '3812 EA',
      city: 'Amersfoort',
      adminDetails: {
        name: 'Pieter Claassen',
        email: 'pieter.claassen@example.org',
      },
    });
  const eemhof = await createLocation(otherAdmin, otherInstitution, {
    name: 'Eemhof',
    address: 'Havenweg 8',
    postalCode: '3812 PR',
    city: 'Amersfoort',
  });
  return {
    otherAdmin,
    rehabilitation: await createDepartment(admin, locationA, {
      name: 'Rehabilitation',
      costCenterCode: '4130',
    }),
    somaticCare: await createDepartment(admin, locationB, {
      name: 'Somatic care',
    }),
    shortStay: await createDepartment(otherAdmin, eemhof, {name: 'Short stay'}),
    bosrand: await createLocation(otherAdmin, otherInstitution, {
      name: 'Bosrand',
      address: 'Heideweg 77',
      postalCode: '3768 BB',
      city: 'Soest',
    }),
  };
}
