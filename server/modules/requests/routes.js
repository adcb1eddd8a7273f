import {REQUESTER_ROLES} from '../../../domain/constants.js';
import {serviceRequestSchema} from '../../../domain/schemas/requests.js';
import {createRequest} from './createRequest.js';

export default async function registerRequestRoutes(server) {
  server.addUseCase('POST /services', createRequest, {
    summary: 'Request one service per worker and date',
    access: {roles: REQUESTER_ROLES},
    body: serviceRequestSchema,
    statusCode: 201,
  });
}
