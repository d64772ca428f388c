import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';

import type { AppDependencies } from '../AppDependencies';

export type RoutePlugin = FastifyPluginAsyncTypebox<AppDependencies>;
