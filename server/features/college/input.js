import { getDayKey } from '@larkway/domain/time';
import { acceptBody } from '../../platform/http/input.js';
import { getCollegeToday } from './service.js';

/** Declares a body whose schema is `createSchema(today)`, with the college's date of each request. */
export const acceptBodyForToday = (context, createSchema) =>
  acceptBody(createSchema(getDayKey(context.clock.now(), 'UTC')), async () =>
    createSchema(await getCollegeToday(context))
  );
