import { z } from 'zod';
import { ID_PARAMETER_PATTERN } from './access.js';

const PATH_PARAMETER_PATTERN = /:(\w+)/g;

const IDEMPOTENCY_PARAMETER = {
  name: 'Idempotency-Key',
  in: 'header',
  description: 'A repeated request with the same key returns the first result.',
  schema: { type: 'string' },
};

const refusalSchema = z.strictObject({
  error: z.strictObject({
    code: z.string().describe('A stable snake_case code, which the app translates'),
    message: z.string().describe('The cause, in technical English'),
    fields: z.record(z.string(), z.string()).describe('An error code for each invalid input'),
  }),
});

function omitFormatPattern({ jsonSchema }) {
  if (jsonSchema.format) delete jsonSchema.pattern;
}

function convertSchema(schema) {
  const options = { io: 'input', override: omitFormatPattern };
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, options);
  return jsonSchema;
}

const describeContent = (mediaType, schema) => ({
  content: { [mediaType]: { schema: convertSchema(schema) } },
});

const listPathParameters = (path) =>
  [...path.matchAll(PATH_PARAMETER_PATTERN)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string', ...(ID_PARAMETER_PATTERN.test(name) && { format: 'uuid' }) },
  }));

function listQueryParameters(querySchema) {
  if (!querySchema) return [];
  const { properties, required = [] } = convertSchema(querySchema);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
}

function describeRequestBody({ bodySchema, multipartSchema, fileField }) {
  if (multipartSchema) {
    const formSchema = z.strictObject({ ...multipartSchema.shape, [fileField]: z.array(z.file()) });
    return describeContent('multipart/form-data', formSchema);
  }
  return bodySchema && describeContent('application/json', bodySchema);
}

function describeOperation(route) {
  const mediaTypes = [route.responseType ?? 'application/json'].flat();
  return {
    tags: [route.path.split('/')[1]],
    description: route.isPublic ? 'Needs no sign-in.' : `Roles: ${route.roles.join(', ')}.`,
    security: route.isPublic ? [] : [{ accessToken: [] }],
    parameters: [
      ...listPathParameters(route.path),
      ...listQueryParameters(route.querySchema),
      ...(route.acceptsIdempotencyKey ? [IDEMPOTENCY_PARAMETER] : []),
    ],
    requestBody: describeRequestBody(route),
    responses: {
      '2XX': {
        description: 'Success. A 204 has no body.',
        content: Object.fromEntries(mediaTypes.map((mediaType) => [mediaType, {}])),
      },
      'default': { $ref: '#/components/responses/Refusal' },
    },
  };
}

function describePaths(routes) {
  const paths = {};
  for (const route of routes) {
    const path = route.path.replace(PATH_PARAMETER_PATTERN, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: describeOperation(route) };
  }
  return paths;
}

/** Returns the OpenAPI 3.1 document for the declarations of `routes` and `socketEvents`. */
export const buildOpenApiDocument = ({ version, routes, socketEvents }) => ({
  'openapi': '3.1.0',
  'info': { title: 'Larkway', version },
  'paths': describePaths(routes),
  'components': {
    securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    responses: {
      Refusal: { description: 'Refusal', ...describeContent('application/json', refusalSchema) },
    },
  },
  'x-socket-events': Object.fromEntries(
    socketEvents.map(({ name, roles, schema }) => [name, { roles, payload: convertSchema(schema) }])
  ),
});
