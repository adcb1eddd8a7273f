/** An HTTP error other than 422, which is a RuleError. `message` and `fields` are shown to users. */
export class ApiError extends Error {
  constructor(statusCode, code, message, fields) {
    super(message);
    this.name = 'ApiError';
    this.statusCode = statusCode;
    this.code = code;
    this.fields = fields;
  }
}

/** Returns `entity`, or throws 404 if it is absent. `label` names it in users' words. */
export function requireFound(entity, label) {
  if (!entity) {
    throw new ApiError(404, 'not_found', `This ${label} could not be found.`);
  }
  return entity;
}

export function assertPermission(isAllowed, message) {
  if (!isAllowed) {
    throw new ApiError(403, 'forbidden', message);
  }
}

export function assertState(isValid, message) {
  if (!isValid) {
    throw new ApiError(409, 'invalid_state', message);
  }
}

/** Throws 409 if `expectedVersion` is given and differs from `entity.version`. */
export function assertVersion(entity, expectedVersion, label) {
  if (expectedVersion !== undefined && entity.version !== expectedVersion) {
    throw new ApiError(
      409,
      'version_conflict',
      `This ${label} has just changed. Check it and try again.`,
    );
  }
}
