import { api, fields, problem, successStatusOf, type Access, type Route } from '@defray/core';
import { z } from 'zod';
import { version } from '../../../../../package.json';

const schemaOf = (schema: z.ZodType, io: 'input' | 'output') => z.toJSONSchema(schema, { io });

const contentOf = (schema: z.ZodType, io: 'input' | 'output') => ({
  [schema === fields.bytes ? 'application/octet-stream' : 'application/json']: { schema: schemaOf(schema, io) },
});

function parametersOf(place: 'path' | 'query', shape: z.ZodObject | undefined) {
  const { properties = {}, required = [] } = shape ? schemaOf(shape, 'input') : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function describeAccess(access: Access) {
  if (typeof access !== 'string') return `For a member with the role ${access.join(' or ')}.`;
  return { public: 'Needs no token.', user: 'For any signed-in user.', member: 'For any member.' }[access];
}

function operationOf(name: string, route: Route) {
  const { access, method, body, reply } = route;
  const headers = [
    access !== 'public' && access !== 'user' && 'X-Company-Id',
    access !== 'public' && method !== 'GET' && 'Idempotency-Key',
  ];
  return {
    operationId: name,
    summary: route.summary,
    description: describeAccess(access),
    tags: [route.path.split('/')[1]],
    security: access === 'public' ? [] : [{ bearer: [] }],
    parameters: [
      ...parametersOf('path', route.params),
      ...parametersOf('query', route.query),
      ...headers.filter(Boolean).map((header) => ({ name: header, in: 'header', schema: { type: 'string' } })),
    ],
    requestBody: body && { content: contentOf(body, 'input') },
    responses: {
      [successStatusOf(route)]: {
        description: 'Done',
        content: route.events
          ? { 'text/event-stream': { schema: schemaOf(route.events, 'output') } }
          : reply && contentOf(reply, 'output'),
      },
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}

export function describeApi() {
  const paths: Record<string, object> = {};
  for (const [name, route] of Object.entries<Route>(api)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(name, route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Defray', version },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Problem: {
          description: 'Refused',
          content: { 'application/problem+json': { schema: schemaOf(problem, 'output') } },
        },
      },
    },
  };
}
