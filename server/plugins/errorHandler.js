import createPlugin from 'fastify-plugin';
import {LIMITS} from '../../domain/constants.js';
import {RuleError} from '../../domain/RuleError.js';
import {ApiError, requireFound} from '../core/errors.js';

function convertValidationIssues(issues) {
  const fields = {};
  for (const {instancePath, message} of issues) {
    const field = instancePath.slice(1).replaceAll('/', '.') || 'body';
    fields[field] ??= message;
  }
  return new ApiError(422, 'validation_failed', issues[0].message, fields);
}

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof RuleError) {
    const fields = error.field && {[error.field]: error.message};
    return new ApiError(422, error.code, error.message, fields);
  }
  if (error.validation) {
    return convertValidationIssues(error.validation);
  }
  if (error.statusCode === 413) {
    const message = `A request can hold at most ${LIMITS.bodyBytes / 1024} kB.`;
    return new ApiError(413, 'payload_too_large', message);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(
      400,
      'malformed_request',
      'The request could not be read.',
    );
  }
  if (/^SQLITE_(?:BUSY|LOCKED|FULL|IOERR|READONLY)/.test(error.code)) {
    const message =
      'The server cannot save right now. Nothing was changed. Try again shortly.';
    return new ApiError(503, 'database_unavailable', message);
  }
  return new ApiError(
    500,
    'internal_error',
    'Something went wrong on our side. Try again.',
  );
}

export default createPlugin(async function registerErrorHandler(server) {
  server.setErrorHandler((error, request, reply) => {
    const {statusCode, code, message, fields} = convertToApiError(error);
    if (statusCode >= 500) {
      request.log.error(
        {err: error, route: request.routeOptions.url},
        'Request failed',
      );
    }
    reply.code(statusCode).send({code, message, fields});
  });
  server.setNotFoundHandler(async () => requireFound(null, 'page'));
});
