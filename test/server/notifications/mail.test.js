import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import {simpleParser as parseMail} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {
  claimService,
  createDepartment,
  requestServices,
} from '../../../dev/builders.js';
import {createSmtpMailer} from '../../../server/createSmtpMailer.js';
import {startFixture} from '../../support/fixture.js';

async function startSmtpServer(testContext, port = 0) {
  const messages = [];
  const rejectedAddresses = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({address}, session, callback) =>
      callback(
        rejectedAddresses.includes(address)
          ? new Error(`Unknown recipient: address=${address}`)
          : null,
      ),
    onData: async (stream, session, callback) => {
      messages.push(await parseMail(stream));
      callback();
    },
  });
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  const close = () => new Promise(resolve => smtpServer.close(resolve));
  testContext.after(close);
  return {
    port: smtpServer.server.address().port,
    messages,
    rejectedAddresses,
    close,
  };
}

async function startMailFixture(testContext) {
  const smtp = await startSmtpServer(testContext);
  const mailer = createSmtpMailer({
    url: `smtp://127.0.0.1:${smtp.port}`,
    from: 'Curashift <planning@example.org>',
  });
  const fixture = await startFixture(testContext, {
    mailer,
    config: {publicUrl: 'https://portal.example.org'},
  });
  await fixture.runJobs();
  smtp.messages.length = 0;
  return {...fixture, smtp};
}

async function claimNewService({provider}, requester, unit, fields) {
  const [service] = await requestServices(requester, unit, {
    date: '2026-11-20',
    ...fields,
  });
  return claimService(provider, service);
}

test('mail is plain text, links to its subject and omits service notes', async t => {
  const fixture = await startMailFixture(t);
  const department = await createDepartment(fixture.admin, fixture.locationA, {
    name: '<b>A</b> Zorg; "Één"',
  });
  const service = await claimNewService(fixture, fixture.admin, department, {
    notes: 'Door code 4711',
  });

  await fixture.runJobs();

  const [message, ...others] = fixture.smtp.messages;
  assert.deepEqual(others, []);
  assert.equal(message.to.text, fixture.admin.email);
  assert.equal(message.from.value[0].address, 'planning@example.org');
  assert.equal(message.html, false);
  assert.match(message.text, /<b>A<\/b> Zorg; "Één"/);
  assert.ok(
    message.text.includes(
      `https://portal.example.org/app/services/${service.id}`,
    ),
  );
  assert.doesNotMatch(message.text, /Door code/);
});

test('an SMTP outage fails no action, and its mail is sent once after recovery', async t => {
  const fixture = await startMailFixture(t);
  await fixture.smtp.close();

  const service = await claimNewService(
    fixture,
    fixture.admin,
    fixture.departmentA,
  );
  for (let day = 10; day < 18; day += 1) {
    await fixture.runJobs();
    await fixture.setClock(`2026-11-${day}T06:00`);
  }
  const {messages} = await startSmtpServer(t, fixture.smtp.port);
  await fixture.runJobs();
  await fixture.setClock('2026-11-19T06:00');
  await fixture.runJobs();

  assert.equal(service.status, 'assigned');
  assert.deepEqual(
    messages.map(message => message.subject),
    ['Noor Visser is coming'],
  );
});

test('a rejected recipient does not delay other mail and is dropped after five attempts', async t => {
  const fixture = await startMailFixture(t);
  const countOutbox = () =>
    fixture.database.prepare('SELECT count(*) FROM mail_outbox').pluck().get();
  fixture.smtp.rejectedAddresses.push(fixture.admin.email);
  await claimNewService(fixture, fixture.admin, fixture.departmentA);
  await claimNewService(fixture, fixture.planner, fixture.departmentA, {
    date: '2026-11-21',
  });

  await fixture.runJobs();
  assert.deepEqual(
    fixture.smtp.messages.map(message => message.to.text),
    [fixture.planner.email],
  );
  assert.equal(countOutbox(), 1);

  for (let day = 10; day < 14; day += 1) {
    await fixture.setClock(`2026-11-${day}T06:00`);
    await fixture.runJobs();
  }
  assert.equal(countOutbox(), 0);
});

test('without a mailer the server queues no mail and still fills the inbox', async t => {
  const fixture = await startFixture(t, {mailer: null});

  await claimNewService(fixture, fixture.admin, fixture.departmentA);

  assert.deepEqual(
    fixture.database.prepare('SELECT * FROM mail_outbox').all(),
    [],
  );
  assert.equal(
    (await fixture.admin.get('/notifications')).items[0].title,
    'Noor Visser is coming',
  );
});

test('a category that is switched off reaches the inbox and sends no mail', async t => {
  const fixture = await startMailFixture(t);
  const settings = await fixture.admin.patch('/me/mail-settings', {
    serviceChanges: false,
  });

  await claimNewService(fixture, fixture.admin, fixture.departmentA);
  await fixture.runJobs();

  assert.deepEqual([settings.serviceChanges, settings.hours], [false, true]);
  assert.deepEqual(fixture.smtp.messages, []);
  assert.equal(
    (await fixture.admin.get('/notifications')).items[0].category,
    'serviceChanges',
  );
});
