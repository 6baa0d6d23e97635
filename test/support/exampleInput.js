import { z } from 'zod';

// Only fields whose schema refuses the default example of their type need an entry here.
const EXAMPLES_BY_FIELD = {
  email: 'someone@college.test',
  code: '123456',
  dob: '1992-03-04',
  phone: '2025550143',
  from: '2027-01-01',
  to: '2027-02-01',
  endAt: '2027-01-20T16:00:00Z',
  options: ['Yes', 'No'],
};

function buildExampleValue(name, jsonSchema, ids) {
  const { type, format, items, minimum = 0, enum: options } = jsonSchema;
  if (name in EXAMPLES_BY_FIELD) return EXAMPLES_BY_FIELD[name];
  if (jsonSchema.anyOf) return buildExampleValue(name, jsonSchema.anyOf[0], ids);
  if (options) return options[0];
  if (format === 'uuid') return ids[name] ?? ids.userId;
  if (format === 'date-time') return '2027-01-20T15:00:00Z';
  if (type === 'array') return [buildExampleValue('', items, ids)];
  if (type !== 'object')
    return { string: 'example-text', boolean: true }[type] ?? Math.max(minimum, 1);
  return Object.fromEntries(
    (jsonSchema.required ?? []).map((field) => [
      field,
      buildExampleValue(field, jsonSchema.properties[field], ids),
    ])
  );
}

const toJsonSchema = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

export const listFieldNames = (schema) => Object.keys(toJsonSchema(schema).properties ?? {});

/** Returns the smallest input that `schema` accepts, with id fields taken from `ids` by name. */
export function buildExampleInput(schema, ids) {
  if (!schema) return undefined;
  const input = buildExampleValue('', toJsonSchema(schema), ids);
  const { error } = schema.safeParse(input);
  if (error) throw new Error(`Add an entry to EXAMPLES_BY_FIELD: ${z.prettifyError(error)}`);
  return input;
}

/** Fills a route's parameters from `ids`, where `/documents/:id` takes `documentId`. */
export const buildExamplePath = (path, ids) =>
  path
    .replace(/(\w+)s\/:id\b/, '$1s/:$1Id')
    .replace(/:(\w+)/g, (_parameter, name) =>
      name.endsWith('Id') ? (ids[name] ?? ids.userId) : '1'
    );

export function requestExample(api, route, ids) {
  const query = new URLSearchParams(buildExampleInput(route.querySchema, ids));
  return api.request(
    route.method,
    `${buildExamplePath(route.path, ids)}?${query}`,
    buildExampleInput(route.bodySchema, ids)
  );
}
