import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';

export const MAX_SCRIPT_SIZE_KB = 500;

/** Returns the gzipped size in kB of all JavaScript in `buildDirectory`, including the service worker. */
export function measureScriptSize(buildDirectory) {
  return readdirSync(buildDirectory, {recursive: true})
    .filter(path => path.endsWith('.js'))
    .map(path => gzipSync(readFileSync(join(buildDirectory, path))))
    .reduce((totalKb, {length}) => totalKb + length / 1000, 0);
}
