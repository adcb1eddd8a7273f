/** Entry point of `npm run admin`. */
import {existsSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {readSettings} from '../settings.js';
import {BACKUP_COMMAND} from './backupCommand.js';
import {CREATE_AGENCY_COMMAND} from './createAgencyCommand.js';
import {RESET_PASSWORD_COMMAND} from './resetPasswordCommand.js';

/** A command is `{usage, description, schema, run(databasePath, options)}`; `run` resolves to the lines to print. */
const COMMANDS = new Map([
  ['create-agency', CREATE_AGENCY_COMMAND],
  ['reset-password', RESET_PASSWORD_COMMAND],
  ['backup', BACKUP_COMMAND],
]);

const HELP_LINES = [
  'Usage: npm run admin -- <command> [options]',
  '',
  'Commands:',
  ...[...COMMANDS].map(
    ([name, {usage, description}]) =>
      `  ${name} ${usage}\n      ${description}`,
  ),
  '',
  'The database is the file at DATABASE_PATH. The server may keep running.',
];

function parseOptions({schema}, args) {
  const {values} = parseArgs({
    args,
    options: Object.fromEntries(
      Object.keys(schema.shape).map(name => [name, {type: 'string'}]),
    ),
  });
  const {data, error} = schema.safeParse(values);
  if (error) {
    const [{path, message}] = error.issues;
    throw new Error(
      values[path]
        ? `--${path} is invalid: value=${values[path]}. ${message}`
        : `--${path} is required`,
    );
  }
  return data;
}

function runCommand(args) {
  if (args.length === 0 || args.includes('--help') || args.includes('-h')) {
    return HELP_LINES;
  }
  const [commandName, ...optionArgs] = args;
  const command = COMMANDS.get(commandName);
  if (!command) {
    throw new Error(
      `Unknown command: ${commandName}. Expected one of: ${[...COMMANDS.keys()].join(', ')}`,
    );
  }
  const options = parseOptions(command, optionArgs);
  const {DATABASE_PATH: databasePath} = readSettings();
  if (!existsSync(databasePath)) {
    throw new Error(
      `Database file does not exist: DATABASE_PATH=${databasePath}. The server creates it at its first start.`,
    );
  }
  return command.run(databasePath, options);
}

try {
  const lines = await runCommand(process.argv.slice(2));
  console.log(lines.join('\n'));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
