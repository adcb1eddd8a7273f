import {createTransport} from 'nodemailer';

const TIMEOUT_MS = 15_000;

/** Returns the mailer adapter that sends through the SMTP server at `url`. */
export function createSmtpMailer({url, from}) {
  const transport = createTransport(
    {
      url,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    {from},
  );
  return {
    sendMail: ({to, subject, text}) =>
      transport.sendMail({to: {address: to}, subject, text}),
  };
}
