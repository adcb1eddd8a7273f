import {
  createClient,
  createCoordinator,
  createDepartment,
  createInstitution,
  createLocation,
  createMember,
  createProvider,
} from '../builders.js';
import {LOGINS} from '../logins.js';

/**
 * Creates one account per role and the institution Alderbrook Care:
 * locationA (Lindenhof) with departmentA (Dementia care), and
 * locationB (Parkzicht) with departmentB (Hospice). The planner's scope is locationA.
 */
export async function createBaseData(api, invitationCode) {
  const coordinator = await createCoordinator(api, {
    ...LOGINS.coordinator,
    invitationCode,
  });
  const {admin, institution} = await createInstitution(coordinator, {
    adminDetails: LOGINS.admin,
  });
  const locationA = await createLocation(admin, institution);
  const locationB = await createLocation(admin, institution, {
    name: 'Parkzicht',
    address: 'Parkweg 4',
    postalCode: '3701 GH',
    city: 'Zeist',
  });
  return {
    coordinator,
    admin,
    institution,
    locationA,
    locationB,
    departmentA: await createDepartment(admin, locationA),
    departmentB: await createDepartment(admin, locationB, {name: 'Hospice'}),
    planner: await createMember(admin, {
      ...LOGINS.planner,
      scopes: [{locationId: locationA.id}],
    }),
    provider: await createProvider(coordinator, LOGINS.provider),
    client: await createClient(coordinator, LOGINS.client),
  };
}
