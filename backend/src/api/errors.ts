import { MEGABYTE, statusOfError, type Failure } from '@delivery-ops/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../core/errors';
import { databaseTroubleOf } from '../database/failures';

export function replyWithFailure(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const failure = failureOf(error, request);
  if (failure.code === 'internal')
    request.log.error({ req: request, err: error }, 'Request failed');
  if (failure.code === 'unavailable')
    request.log.error({ req: request, err: error }, failure.message);
  void reply.code(statusOfError[failure.code]).type('application/json').send(failure);
}

function failureOf(error: FastifyError | Refusal, request: FastifyRequest): Failure {
  if (error instanceof Refusal) {
    return { code: error.code, message: error.message, details: error.details };
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const megabytes = request.routeOptions.bodyLimit / MEGABYTE;
    return { code: 'too_large', message: `The body may be at most ${megabytes} MB` };
  }
  if (status === 429) return { code: 'rate_limited', message: error.message };
  if (status < 500) return { code: 'invalid_input', message: error.message };
  const trouble = databaseTroubleOf(error);
  if (trouble) return { code: 'unavailable', message: `${trouble}. Try again shortly` };
  return { code: 'internal', message: 'Something went wrong on the server' };
}
