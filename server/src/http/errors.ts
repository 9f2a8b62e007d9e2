import { ORPCError, ValidationError } from '@orpc/server';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { DatabaseUnavailableError } from '../db/connection.ts';
import { Refusal } from '../refusal.ts';

const UNIQUE_VIOLATION = '23505';

function invalidInput({ issues }: ValidationError): Refusal {
  const fields: Record<string, string> = {};
  for (const { path = [], message } of issues.slice(0, 20)) {
    const field = path.map((step) => String(typeof step === 'object' ? step.key : step)).join('.');
    fields[field] ??= message;
  }
  return new Refusal(400, 'INVALID_INPUT', issues[0]?.message ?? 'Check the request', { fields });
}

function convertToRefusal(error: Error, request: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (
    error instanceof ORPCError &&
    error.status === 400 &&
    error.cause instanceof ValidationError
  ) {
    return invalidInput(error.cause);
  }
  if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION) {
    return new Refusal(409, 'ALREADY_EXISTS', 'This already exists');
  }
  if (error instanceof DatabaseUnavailableError) {
    request.log.warn(error.message);
    return new Refusal(503, 'DATABASE_UNAVAILABLE', 'The server is unavailable for a moment');
  }
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === 413) {
    const megabytes = request.routeOptions.bodyLimit / 1024 ** 2;
    return new Refusal(413, 'TOO_LARGE', `This is over the limit of ${megabytes} MB`);
  }
  return statusCode < 500 ? new Refusal(statusCode, 'BAD_REQUEST', error.message) : undefined;
}

export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  let refusal = convertToRefusal(error, request);
  if (!refusal) {
    // The stack alone: an error's other fields can quote what people wrote.
    request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'A request failed');
    refusal = new Refusal(500, 'SERVER_ERROR', 'Something went wrong on the server');
  }
  const { status, code, message, data } = refusal;
  // oRPC's client keeps the code only if the body has exactly this shape.
  void reply.code(status).send({ defined: false, code, status, message, data });
}
