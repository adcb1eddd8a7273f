import {normalizeSearchText} from '../../domain/text.js';
import {createClient, createProvider} from '../builders.js';

const NAMES_BY_QUALIFICATION = {
  Nurse: [
    'Daan Smit',
    'Zoë van Dijk',
    'Fatima El Amrani',
    'Lars Hoekstra',
    'Marta Łąka',
    'Emre Işık',
    'Sofie Peeters',
    'Ruben Kuipers',
  ],
  'Certified care worker': [
    'Anouk de Vries',
    'Jamal Osei',
    'Iris Vermeulen',
    'Thijs Bos',
    'Priya Ramdin',
  ],
  'Care assistant': ['Lotte Meijer', 'Yusuf Demir', 'Femke Dekker'],
  'Specialist nurse': ['Olena Kovalenko'],
};
const LOCALITIES = [
  {address: 'Vondellaan 31', postalCode: '3521 GC', city: 'Utrecht'},
  {address: 'Beukenhof 5', postalCode: '3991 ZB', city: 'Houten'},
  {address: 'Dorpsstraat 102', postalCode: '3732 HK', city: 'De Bilt'},
];

function buildProviderDetails(name, qualification, index) {
  return {
    name,
    email: `${normalizeSearchText(name).replaceAll(' ', '.')}@example.org`,
    profile: {
      ...LOCALITIES[index % LOCALITIES.length],
      qualifications: [qualification],
      businessName: `${name.split(' ').at(-1)} Care`,
      registrationNo: String(19023456730 + index * 1100),
      chamberOfCommerceNo: String(71204385 + index * 137),
      ...(index % 5 === 1 && {
        vatLiable: true,
        vatNo: `NL00${2345678 + index}B01`,
      }),
    },
  };
}

/** Creates the approved providers, and returns their accounts by qualification. */
export async function createProviders(coordinator) {
  const providers = {};
  let index = 0;
  for (const [qualification, names] of Object.entries(NAMES_BY_QUALIFICATION)) {
    providers[qualification] = [];
    for (const name of names) {
      providers[qualification].push(
        await createProvider(
          coordinator,
          buildProviderDetails(name, qualification, index),
        ),
      );
      index += 1;
    }
  }
  return providers;
}

/** Creates the accounts that wait for the coordinator's approval. */
export async function createPendingContacts(coordinator) {
  for (const [index, name] of ['Bram Willems', 'Nadia Haddad'].entries()) {
    await createProvider(coordinator, {
      ...buildProviderDetails(name, 'Nurse', 22 + index),
      isApproved: false,
    });
  }
  await createClient(coordinator, {
    name: 'Geertje Postma',
    email: 'geertje.postma@example.org',
    profile: {homeAddress: 'Slotlaan 56', postalCode: '3701 GN', city: 'Zeist'},
    isApproved: false,
  });
}
