import { validateInput } from '@larkway/domain/validation';
import { createValidationError } from '../errors.js';

/** Returns `input` parsed by `schema`, or throws a 400 that names each invalid field. */
export function parseInput(schema, input) {
  const { data, fields } = validateInput(schema, input);
  if (fields) throw createValidationError(fields);
  return data;
}

/**
 * Declares the JSON body and replaces `req.body` with the parsed value.
 * Where the rules depend on the date, `createRequestSchema()` supplies the schema for each request.
 */
export function acceptBody(bodySchema, createRequestSchema = () => bodySchema) {
  const middleware = async (req, res, next) => {
    req.body = parseInput(await createRequestSchema(), req.body ?? {});
    next();
  };
  return Object.assign(middleware, { declaration: { bodySchema } });
}

/** Declares the query string and replaces `req.query` with the parsed value. */
export function acceptQuery(querySchema) {
  const middleware = (req, res, next) => {
    // Express 5 defines `query` as a getter, so it cannot be assigned.
    Object.defineProperty(req, 'query', { value: parseInput(querySchema, { ...req.query }) });
    next();
  };
  return Object.assign(middleware, { declaration: { querySchema } });
}
