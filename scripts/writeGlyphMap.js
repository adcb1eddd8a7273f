/**
 * Writes the glyph map of the Icon component: each string literal in src/ that names a Material Design icon.
 * With --check it fails instead if the map lacks one.
 */
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';

const SOURCE_DIRECTORY = join(import.meta.dirname, '../src');
const OUTPUT_PATH = join(SOURCE_DIRECTORY, 'components/Common/glyphMap.json');
const LITERAL_PATTERN = /(?<=['"])[a-z\d-]+(?=['"])/g;

const require = createRequire(import.meta.url);
const allGlyphs = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');

const literals = new Set(
  readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(path => path.endsWith('.js'))
    .flatMap(path =>
      readFileSync(join(SOURCE_DIRECTORY, path), 'utf8').match(LITERAL_PATTERN),
    ),
);
const glyphs = Object.entries(allGlyphs).filter(([name]) => literals.has(name));

if (process.argv.includes('--check')) {
  const missingNames = glyphs
    .map(([name]) => name)
    .filter(name => !Object.hasOwn(require(OUTPUT_PATH), name));
  if (missingNames.length > 0) {
    console.error(
      `glyphMap.json is out of date, run \`npm run icons\`: missingNames=${missingNames}`,
    );
    process.exitCode = 1;
  }
} else {
  writeFileSync(
    OUTPUT_PATH,
    `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
  );
}
