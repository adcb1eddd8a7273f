import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {AppRegistry, Linking, Modal, NativeModules} from 'react-native';
import Pdf from 'react-native-pdf';
import {
  approveHours,
  claimService,
  requestServices,
  submitHours,
} from '../../dev/builders';
import {PASSWORD} from '../../dev/logins';
import {device, setConnected} from './support/nativeModules';
import {startServer} from './support/startServer';

let server;
let fixture;
let service;
let PhoneApp;

beforeAll(async () => {
  server = await startServer();
  device.apiUrl = `${server.url}/`;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  PhoneApp = registerComponent.mock.calls.find(
    ([name]) => name === 'Curashift',
  )[1]();
});

beforeEach(async () => {
  fixture = await server.resetData('2026-11-09T06:00:00+01:00');
  [service] = await requestServices(fixture.admin, fixture.departmentA, {
    date: '2026-11-10',
  });
  setConnected(true);
});

afterEach(() => {
  cleanup();
  // Stops the timer of NetInfo's reachability probe.
  setConnected(false);
});

afterAll(() => server.stop());

async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

async function signIn(account = fixture.provider) {
  render(<PhoneApp />);
  fireEvent.changeText(
    await screen.findByLabelText('E-mail address'),
    account.email,
  );
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await pressControl('Sign in');
  await screen.findByRole('tab', {name: 'Profile'});
}

async function issueInvoice() {
  const {coordinator, provider} = fixture;
  await claimService(provider, service);
  await coordinator.put('/dev/clock', {now: service.endsAt});
  await approveHours(coordinator, await submitHours(provider, service));
  await coordinator.post('/invoice-runs');
  return (await provider.get('/invoices')).items[0];
}

test('a provider signs in, claims a service, sees it in Schedule and stays signed in after a restart', async () => {
  await signIn();
  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalled();

  await pressControl(/Dementia care/);
  await pressControl('Claim');
  await screen.findByText(/The service is yours/);
  screen.unmount();
  render(<PhoneApp />);
  await pressControl('Schedule', 'tab');

  expect(
    await screen.findByRole('button', {name: /Dementia care/}),
  ).toHaveTextContent(/07:00–15:00.*Assigned/);
  screen.unmount();
  expect((await fixture.provider.get('/schedule')).items).toHaveLength(1);
});

test('a refused calendar permission is explained, and the event is added once it is granted', async () => {
  device.calendarPermission = 'denied';
  await claimService(fixture.provider, service);
  await signIn();
  await pressControl('Schedule', 'tab');
  await pressControl(/Dementia care/);

  await pressControl('Add to calendar');
  await pressControl('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(device.events).toEqual([]);

  device.calendarPermission = 'authorized';
  await pressControl('Add to calendar');
  await screen.findByText('Added to your calendar.');
  expect(device.events).toMatchObject([
    {
      location: 'Lindenlaan 12, 3581 CD Utrecht',
      startDate: '2026-11-10T06:00:00.000Z',
    },
  ]);
});

test('an opened invoice is stored, and its PDF opens offline', async () => {
  const {number} = await issueInvoice();
  const expectedPath = `/documents/invoices/${number}.pdf`;
  await signIn();
  await pressControl('Invoices', 'tab');
  await pressControl(new RegExp(number));
  await waitFor(() =>
    expect(String(device.files.get(expectedPath))).toMatch(/^%PDF-/),
  );

  await act(async () => setConnected(false));
  await screen.findByText('You are offline.');
  await pressControl('Open PDF');

  const pdfView = screen.UNSAFE_getByType(Pdf);
  expect(pdfView.props.source).toEqual({uri: `file://${expectedPath}`});
  fireEvent(pdfView, 'error', new Error('Load pdf failed'));
  expect(
    await screen.findByText('This PDF could not be shown'),
  ).toBeOnTheScreen();
});

test.each([
  [
    'admin',
    {
      Requests: /Dementia care/,
      Planning: /Lindenhof/,
      Invoices: /CS0001-00001/,
      Profile: 'Sign out',
    },
  ],
  ['coordinator', {CRM: 'Noor Visser', Planning: /Alderbrook Care/}],
])(
  'the tabs of the %s render their data',
  async (accountName, expectedTexts) => {
    await issueInvoice();
    await requestServices(fixture.admin, fixture.departmentA, {
      date: '2026-11-11',
    });
    await signIn(fixture[accountName]);

    for (const [tabName, expectedText] of Object.entries(expectedTexts)) {
      await pressControl(tabName, 'tab');
      expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
    }
  },
);

test('a sheet keeps one Modal through its steps', async () => {
  await signIn(fixture.coordinator);
  await pressControl('Institutions', 'tab');
  await pressControl(/Alderbrook Care/);
  await pressControl(/Organisation/);
  await pressControl('Team', 'tab');
  await pressControl('Invite a planner or admin');
  const modal = screen.UNSAFE_getByType(Modal);
  fireEvent.changeText(
    screen.getByLabelText('E-mail address (optional)'),
    'joris@example.org',
  );

  for (const name of ['Close', 'Keep editing', 'Create invitation', 'Done']) {
    await screen.findByRole('button', {name});
    expect(screen.UNSAFE_getByType(Modal) === modal).toBe(true);
    await pressControl(name);
  }
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('an unreadable keychain leads to Sign in', async () => {
  NativeModules.RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('Decryption failed'),
  );

  render(<PhoneApp />);

  expect(
    await screen.findByRole('button', {name: 'Sign in'}),
  ).toBeOnTheScreen();
});
