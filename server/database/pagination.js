import * as z from 'zod';
import {RuleError} from '../../domain/RuleError.js';
import {joinConditions, selectRows} from './statements.js';

const cursorSchema = z.array(z.union([z.string(), z.number()]));

function decodeCursor(cursor, keyCount) {
  try {
    const json = Buffer.from(cursor, 'base64url').toString();
    return cursorSchema.length(keyCount).parse(JSON.parse(json));
  } catch {
    throw new RuleError('This page is not available. Reload the list.', {
      field: 'cursor',
    });
  }
}

function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

/**
 * Runs a keyset-paginated query and returns `{items, nextCursor}`.
 *
 * @param query.select SQL up to, and without, WHERE.
 * @param query.conditions SQL conditions; falsy entries are skipped.
 * @param query.orderBy Row key to SQL expression, in sort order; together unique and never NULL.
 * @param query.isDescending Reverses the order.
 * @param query.presentRow Converts a row to its response item.
 * @param parameters Bound parameters, with `limit` and `cursor` from pageSchema.
 */
export function selectPage(context, query, parameters) {
  const {select, conditions, orderBy, isDescending, presentRow} = query;
  const {limit, cursor} = parameters;
  const keys = Object.keys(orderBy);
  const expressions = Object.values(orderBy);
  const cursorValues =
    cursor === undefined ? [] : decodeCursor(cursor, keys.length);
  const cursorCondition =
    cursor &&
    `(${expressions}) ${isDescending ? '<' : '>'} (${keys.map((_, index) => `@cursor${index}`)})`;
  const direction = isDescending ? 'DESC' : 'ASC';
  const rows = selectRows(
    context,
    `${select} WHERE ${joinConditions([cursorCondition, ...conditions])}
     ORDER BY ${expressions.map(expression => `${expression} ${direction}`)}
     LIMIT @limit + 1`,
    {
      ...parameters,
      ...Object.fromEntries(
        cursorValues.map((value, index) => [`cursor${index}`, value]),
      ),
    },
  );
  return {
    items: rows.slice(0, limit).map(row => presentRow(context, row)),
    nextCursor:
      rows.length > limit
        ? encodeCursor(keys.map(key => rows[limit - 1][key]))
        : null,
  };
}
