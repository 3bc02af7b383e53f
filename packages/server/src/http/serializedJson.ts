import type { FastifyReply } from 'fastify';

/** Fastify sends serialized JSON as it is, so only the tests check such a response against its schema. */
export function sendSerializedJson(
  reply: FastifyReply,
  json: string | Buffer,
): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}
