import { API_PREFIX, pathParameters, type Route } from '@kosher/types/contract';
import { errorBody } from '@kosher/types/errors';
import { z } from 'zod';

const schemaOf = (schema: z.ZodType, io: 'input' | 'output') => z.toJSONSchema(schema, { io, unrepresentable: 'any' });
const asJson = (schema: z.ZodType, io: 'input' | 'output') => ({
  'application/json': { schema: schemaOf(schema, io) },
});

function operationFor(route: Route) {
  const inPath: string[] = pathParameters(route.path);
  const fields = Object.entries<z.ZodType>(route.input.shape);
  const inBody = route.method === 'GET' ? [] : fields.filter(([name]) => !inPath.includes(name));
  return {
    summary: route.summary,
    'x-access': route.access,
    security: route.access === 'anyone' ? [] : [{ accessToken: [] }],
    parameters: fields
      .filter((field) => !inBody.includes(field))
      .map(([name, schema]) => ({
        name,
        in: inPath.includes(name) ? 'path' : 'query',
        required: !schema.safeParse(undefined).success,
        schema: schemaOf(schema, 'input'),
      })),
    requestBody: inBody.length > 0 ? { content: asJson(z.object(Object.fromEntries(inBody)), 'input') } : undefined,
    responses: {
      ...(route.reply instanceof z.ZodVoid
        ? { 204: { description: 'Done' } }
        : { [route.status ?? 200]: { description: 'Done', content: asJson(route.reply, 'output') } }),
      default: { description: 'Refused or failed', content: asJson(errorBody, 'output') },
    },
  };
}

export function describeApi(routes: Route[]) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const route of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operationFor(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Kosher Social', version: '1' },
    servers: [{ url: API_PREFIX }],
    components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  };
}
