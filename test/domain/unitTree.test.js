import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {parseNameLines} from '../../domain/schemas/organisation.js';
import {
  hasScopeEntry,
  matchesSearch,
  toggleScope,
} from '../../domain/unitTree.js';

const PROPERTY_OPTIONS = {seed: 20261109};

test('parseNameLines drops blank lines, bullets and repeats from a pasted list', () => {
  assert.deepEqual(
    parseNameLines(
      '\ufeffHospice\r\n\r\n • Ward\t2 \r- Day care\nHOSPICE\n-1 Basement\n•\n',
    ),
    ['Hospice', 'Ward 2', 'Day care', '-1 Basement'],
  );
});

test('parseNameLines names the line and the cause of a refusal', () => {
  const manyLines = Array.from({length: 201}, (_, index) => index).join('\n');

  assert.throws(() => parseNameLines('A\n\n病棟'), /Line 3: “病”/);
  assert.throws(
    () => parseNameLines('x'.repeat(201)),
    /Line 1: .* 200 characters/,
  );
  assert.throws(() => parseNameLines(' \n'), /at least one name/);
  assert.throws(() => parseNameLines(manyLines), /at most 200 departments/);
});

test('parseNameLines gives the server the names that the form has parsed', () => {
  const textArbitrary = fc.string({unit: fc.constantFrom(...'aAb1 \t\r\n-•*')});
  fc.assert(
    fc.property(textArbitrary, text => {
      const names = parseNameLines(`Ward\n${text}`);
      assert.deepEqual(parseNameLines(names.join('\n')), names);
    }),
    {...PROPERTY_OPTIONS, numRuns: 1000},
  );
});

test('matchesSearch needs every word, in any order, case or accent', () => {
  const texts = ['Geriatrie', null, 'Zoëhof'];

  assert.equal(matchesSearch(texts, ' ZOE  geri'), true);
  assert.equal(matchesSearch(texts, 'zoe hospice'), false);
  assert.equal(matchesSearch(texts, 'null'), false);
});

test('toggleScope flips one unit, and a location replaces its departments', () => {
  const location = {id: 'a', level: 'location', locationId: 'a'};
  const department = {id: 'a1', level: 'department', locationId: 'a'};
  const otherScope = {locationId: 'b', departmentId: null};

  const departmentScopes = toggleScope([otherScope], department);
  const locationScopes = toggleScope(departmentScopes, location);

  assert.equal(hasScopeEntry(departmentScopes, 'a1'), true);
  assert.equal(hasScopeEntry(departmentScopes, 'a'), false);
  assert.deepEqual(locationScopes, [
    otherScope,
    {locationId: 'a', departmentId: null},
  ]);
  assert.deepEqual(toggleScope(locationScopes, location), [otherScope]);
  assert.deepEqual(toggleScope(departmentScopes, department), [otherScope]);
});
