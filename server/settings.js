import {existsSync} from 'node:fs';
import * as z from 'zod';

const ENV_FILE = '.env';

const settingsSchema = z
  .object({
    DATABASE_PATH: z.string().default('data/curashift.sqlite'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z
      .string()
      .refine(
        text => /^\d+$/.test(text) && Number(text) <= 65535,
        'must be an integer from 0 to 65535',
      )
      .transform(Number)
      .default(3000),
    PUBLIC_URL: z
      .url({protocol: /^https?$/, error: 'must be an http or https URL'})
      .transform(url => new URL(url).origin)
      .optional(),
    SMTP_URL: z
      .url({protocol: /^smtps?$/, error: 'must be an smtp or smtps URL'})
      .optional(),
    MAIL_FROM: z
      .string()
      .includes('@', 'must contain an e-mail address')
      .optional(),
    TRUST_PROXY: z
      .string()
      .transform(text => text.split(',').map(entry => entry.trim()))
      .pipe(
        z.array(
          z.union(
            [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
            'must list IP addresses or CIDR ranges',
          ),
        ),
      )
      .optional(),
    LOG_LEVEL: z
      .enum(
        ['error', 'warn', 'info', 'debug'],
        'must be error, warn, info or debug',
      )
      .default('info'),
  })
  .refine(settings => !settings.SMTP_URL || settings.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is required when SMTP_URL is set',
  });

/** Validates `environment` and returns the settings under their variable names. An empty value counts as unset. */
export function parseSettings(environment) {
  const {data, error} = settingsSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
  );
  if (error) {
    // Values are omitted, because SMTP_URL can hold a password.
    const problems = error.issues.map(
      ({path, message}) => `${path[0]} ${message}`,
    );
    throw new Error(`Invalid settings: ${problems.join('; ')}`);
  }
  return {PUBLIC_URL: `http://${data.HOST}:${data.PORT}`, ...data};
}

/** Returns the settings of this process. Environment variables take precedence over the .env file. */
export function readSettings() {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  return parseSettings(process.env);
}
