/**
 * A value or a business rule refuses an input. The API answers it with 422.
 * `message` is shown to users; `field` names the form field that it belongs to.
 */
export class RuleError extends Error {
  constructor(message, {field, code = 'validation_failed'} = {}) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
    this.field = field;
  }
}

/** Runs `callback` and returns `{value}`, or `{error}` if it throws a RuleError. */
export function evaluateRule(callback) {
  try {
    return {value: callback()};
  } catch (error) {
    if (error instanceof RuleError) {
      return {error};
    }
    throw error;
  }
}
