import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath = process.env.PATH.split(delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
    .find(path => existsSync(path));
  if (!executablePath) {
    throw new Error(
      `CHROMIUM_PATH is not set, and PATH has none of: ${EXECUTABLE_NAMES.join(', ')}`,
    );
  }
  return executablePath;
}

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH || findChromium(),
};
export const PHONE_VIEWPORT = {width: 390, height: 844};
export const DESKTOP_VIEWPORT = {width: 1280, height: 800};
export const NARROW_VIEWPORT = {width: 320, height: 640};
