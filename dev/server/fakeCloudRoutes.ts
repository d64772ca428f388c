import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from '@sinclair/typebox';

import { RequestError } from '../../server/http/RequestError';

const MAX_FILE_BYTES = 25 * 1024 * 1024;

const segmentSchema = Type.String({ pattern: '^[A-Za-z0-9][\\w.-]*$' });
const accountParamsSchema = Type.Object({ account: segmentSchema });
const fileParamsSchema = Type.Object({ account: segmentSchema, name: segmentSchema });
const fileBodySchema = Type.Object({ content: Type.String() });

/**
 * A personal cloud with one subdirectory of `directory` per account. Contents travel as base64. File access is
 * synchronous, so a listing cannot interleave with a deletion.
 */
export const fakeCloudRoutes: FastifyPluginAsyncTypebox<{ directory: string }> = async (
  app,
  { directory },
) => {
  app.get('/:account', { schema: { params: accountParamsSchema } }, async ({ params }) => {
    const accountDirectory = path.join(directory, params.account);
    if (!existsSync(accountDirectory)) return [];
    return readdirSync(accountDirectory)
      .filter((name) => !name.startsWith('.'))
      .map((name) => ({ name, content: readFileSync(path.join(accountDirectory, name), 'base64') }));
  });

  app.put(
    '/:account/:name',
    { bodyLimit: 2 * MAX_FILE_BYTES, schema: { params: fileParamsSchema, body: fileBodySchema } },
    async ({ params, body }, reply) => {
      const content = Buffer.from(body.content, 'base64');
      if (content.length > MAX_FILE_BYTES) throw new RequestError('payload_too_large');
      if (content.toString('base64') !== body.content) throw new RequestError('invalid_request');

      const accountDirectory = path.join(directory, params.account);
      const temporaryPath = path.join(accountDirectory, `.${randomUUID()}`);
      mkdirSync(accountDirectory, { recursive: true });
      writeFileSync(temporaryPath, content);
      renameSync(temporaryPath, path.join(accountDirectory, params.name));
      return reply.code(204).send();
    },
  );

  app.delete('/:account/:name', { schema: { params: fileParamsSchema } }, async ({ params }, reply) => {
    rmSync(path.join(directory, params.account, params.name), { force: true });
    return reply.code(204).send();
  });
};
