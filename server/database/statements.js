/**
 * Cached prepared statements. Rows have camelCase keys, and columns named `is_*`
 * or `has_*` are booleans. Every statement can also bind @now, @actorId,
 * @actorAgencyId, @actorInstitutionId and @actorTimeZone, which come from the context.
 */
const statementCaches = new WeakMap();

function convertToCamelCase(name) {
  return name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
}

function convertToSnakeCase(name) {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function createRowMapper(statement) {
  const names = statement.columns().map(column => column.name);
  const keys = names.map(convertToCamelCase);
  const booleanFlags = names.map(name => /^(?:is|has)_/.test(name));
  const template = Object.fromEntries(keys.map(key => [key, null]));
  return values => {
    const row = {...template};
    for (let index = 0; index < keys.length; index += 1) {
      const value = values[index];
      row[keys[index]] = booleanFlags[index] ? Boolean(value) : value;
    }
    return row;
  };
}

function prepareStatement({database}, cacheKey, buildSql) {
  if (!statementCaches.has(database)) {
    statementCaches.set(database, new Map());
  }
  const cache = statementCaches.get(database);
  let entry = cache.get(cacheKey);
  if (!entry) {
    const statement = database.prepare(buildSql?.() ?? cacheKey);
    const mapRow = statement.reader && createRowMapper(statement.raw());
    entry = {statement, mapRow};
    cache.set(cacheKey, entry);
  }
  return entry;
}

function bindParameters({now, actor}, parameters) {
  return {
    now,
    actorId: actor?.id,
    actorAgencyId: actor?.agencyId,
    actorInstitutionId: actor?.institutionId,
    actorTimeZone: actor?.timeZone,
    ...parameters,
  };
}

/** Returns the first row, or undefined. */
export function selectRow(context, sql, parameters) {
  const {statement, mapRow} = prepareStatement(context, sql);
  const values = statement.get(bindParameters(context, parameters));
  return values && mapRow(values);
}

export function selectRows(context, sql, parameters) {
  const {statement, mapRow} = prepareStatement(context, sql);
  return statement.all(bindParameters(context, parameters)).map(mapRow);
}

/** Returns the first column of every row. */
export function selectValues(context, sql, parameters) {
  const {statement} = prepareStatement(context, sql);
  return statement.all(bindParameters(context, parameters)).map(row => row[0]);
}

/** Returns the first column of the first row, or undefined. */
export function selectValue(context, sql, parameters) {
  const {statement} = prepareStatement(context, sql);
  return statement.get(bindParameters(context, parameters))?.[0];
}

/** Runs a write statement and returns the number of changed rows. */
export function executeStatement(context, sql, parameters) {
  const {statement} = prepareStatement(context, sql);
  return statement.run(bindParameters(context, parameters)).changes;
}

function listDefinedKeys(row) {
  return Object.keys(row).filter(key => row[key] !== undefined);
}

function listBindValues(row, keys) {
  return keys.map(key =>
    typeof row[key] === 'boolean' ? Number(row[key]) : row[key],
  );
}

/** Inserts `row`. An undefined value leaves the column's default. */
export function insertRow(context, table, row) {
  const keys = listDefinedKeys(row);
  const {statement} = prepareStatement(
    context,
    `insert:${table}:${keys}`,
    () =>
      `INSERT INTO ${table} (${keys.map(convertToSnakeCase)}) VALUES (${keys.map(() => '?')})`,
  );
  statement.run(listBindValues(row, keys));
}

/** Updates the rows that equal `filter`. An undefined value in `changes` leaves its column unchanged. */
export function updateRows(context, table, filter, changes) {
  const keys = listDefinedKeys(changes);
  if (keys.length === 0) {
    return;
  }
  const filterKeys = Object.keys(filter);
  const formatEquality = key => `${convertToSnakeCase(key)} = ?`;
  const {statement} = prepareStatement(
    context,
    `update:${table}:${keys}:${filterKeys}`,
    () =>
      `UPDATE ${table} SET ${keys.map(formatEquality)} WHERE ${filterKeys.map(formatEquality).join(' AND ')}`,
  );
  statement.run(
    listBindValues(changes, keys),
    listBindValues(filter, filterKeys),
  );
}

/** Joins SQL conditions with AND. Falsy entries are skipped, for optional filters. */
export function joinConditions(conditions) {
  return `(${conditions.filter(Boolean).join(') AND (') || 'TRUE'})`;
}
