import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono, z } from '@hono/zod-openapi';
import type { Context } from 'hono';

import type { Viewer } from '../auth/viewer.ts';
import type { Dependencies } from '../dependencies.ts';
import { memoizeByKey } from '../memoize.ts';
import { ApiError } from './apiError.ts';

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: { dependencies: Dependencies; viewer: Viewer };
}

function formatIssue(target: string, issue: z.core.$ZodIssue): string {
  return `${[target, ...issue.path].join('.')}: ${issue.message}`;
}

/** Creates a router that answers 400 `invalid_request` to input that fails a route's schemas. */
export function createRouter(): OpenAPIHono<AppEnv> {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (!result.success) {
        const messages = result.error.issues.map((issue) => formatIssue(result.target, issue));
        throw new ApiError('invalid_request', messages.join('; '));
      }
    },
  });
}

const compileSchema = memoizeByKey((schema: z.ZodType) => z.compile(schema));

/** Parses `body` through `schema` first, so that an undeclared field cannot leave the server. */
export function sendJson<Body>(
  context: Context,
  schema: z.ZodType<Body>,
  body: NoInfer<Body>,
  status: 200 | 201 = 200,
): Response {
  return context.json<unknown>(compileSchema(schema).parse(body), status);
}
