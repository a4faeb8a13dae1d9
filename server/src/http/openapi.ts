import { API_PREFIX, worksInEveryState, type Access, type Endpoint } from '@belfry/core/api/endpoint';
import { errorBody } from '@belfry/core/api/shapes';
import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import { z } from 'zod';

const json = (schema: z.ZodType): Record<string, { schema: z.ZodType }> => ({
  'application/json': { schema },
});
const multipart = {
  'multipart/form-data': { schema: z.object({ file: z.string().meta({ format: 'binary' }) }) },
};

const security: Record<Access, Record<string, string[]>[]> = {
  public: [],
  secret: [],
  device: [{ device: [] }],
  user: [{ session: [] }],
  staff: [{ session: [] }],
};

function describe(endpoint: Endpoint): RouteConfig {
  const { method, path, summary, access, feature, params, query, body, upload, response } = endpoint;
  const content = body ? json(body) : upload && multipart;
  return {
    method,
    path: API_PREFIX + path,
    summary,
    security: security[access],
    'x-access': access,
    'x-feature': feature,
    'x-works-in-every-state': worksInEveryState(endpoint),
    request: { params, query, body: content && { required: true, content } },
    responses: {
      200:
        response === 'download'
          ? { description: 'The file' }
          : { description: 'Done', content: json(response) },
      default: { description: 'Refused, with the reason', content: json(errorBody) },
    },
  };
}

export function openApiDocument(endpoints: readonly Endpoint[]): object {
  const api = new OpenAPIHono();
  const registry = api.openAPIRegistry;
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('securitySchemes', 'device', {
    type: 'apiKey',
    in: 'header',
    name: 'X-Device-Id',
  });
  for (const endpoint of endpoints) registry.registerPath(describe(endpoint));
  return api.getOpenAPI31Document({ openapi: '3.1.0', info: { title: 'Belfry', version: '1' } });
}
