// Sends seeded invalid input to every route and socket event in the server's own tables.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { listSocketEvents } from '../../../server/platform/realtime/server.js';
import { assertRefusal } from '../../support/assertions.js';
import { buildUploadForm, createPdf } from '../../support/documents.js';
import { buildExampleInput, buildExamplePath, listFieldNames } from '../../support/exampleInput.js';
import { startServerForFile } from '../../support/fileServer.js';
import { createStudentWithAllRecords } from '../../support/scenario.js';
import { connectSocket, waitForEvent } from '../../support/socket.js';
import { createApplicant } from '../../support/users.js';

const SEED = 20270108;
const MAX_MEMORY_GROWTH_BYTES = 300 * 1024 * 1024;
const INTERNALS_PATTERN = /node_modules|\.js:\d+|select |failed query/i;

const DEEPLY_NESTED_VALUE = JSON.parse('['.repeat(1000) + ']'.repeat(1000));
const INVALID_VALUES = [
  undefined,
  null,
  true,
  -1,
  1.5,
  2 ** 31,
  1e308,
  '',
  'a\0b',
  '\ud800',
  "'; -- %_\\ :*&|!",
  'x'.repeat(5000),
  '0000-01-01',
  '2027-02-30T00:00:00Z',
  '9999-12-31T23:59:59Z',
  [],
  [null],
  { toString: 1 },
  DEEPLY_NESTED_VALUE,
  ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: SEED, numRuns: 3 }),
];

const server = await startServerForFile();
const { student, advisor, instructor, ids } = await createStudentWithAllRecords(server);
const initialMemoryBytes = process.memoryUsage.rss();

const findAllowedUser = ({ roles }) =>
  [student, instructor, advisor].find(({ role }) => !roles || roles.includes(role));

/** Returns the example input with each field in turn replaced by each invalid value or another's id. */
function listInvalidInputs(schema) {
  const example = buildExampleInput(schema, ids);
  return listFieldNames(schema).flatMap((name) =>
    [...INVALID_VALUES, advisor.id].map((value) => ({ ...example, [name]: value }))
  );
}

/** An input may turn out valid. If it is refused, the refusal names a cause and shows no internals. */
function assertSafeResult(result, input) {
  const error = result?.error;
  if (!error) return;
  const description = `${JSON.stringify(input).slice(0, 200)} gave ${JSON.stringify(error)}`;
  assert.ok(error.message && !['internal_error', 'unavailable'].includes(error.code), description);
  assert.doesNotMatch(error.message, INTERNALS_PATTERN, description);
}

for (const route of server.routes) {
  const { method, bodySchema, querySchema } = route;
  const name = `${method} ${route.path}`;
  const path = buildExamplePath(route.path, ids);
  const { api } = findAllowedUser(route);

  if (bodySchema) {
    test(`${name} survives invalid body fields`, async () => {
      for (const body of [...listInvalidInputs(bodySchema), null, 'text', DEEPLY_NESTED_VALUE]) {
        assertSafeResult((await api.request(method, path, body)).body, body);
      }
    });

    test(`${name} refuses an extra role field`, async () => {
      const { body } = await api.request(method, path, {
        ...buildExampleInput(bodySchema, ids),
        role: 'advisor',
      });
      assert.equal(body.error.fields.role, 'unknown_field');
    });

    test(`${name} refuses an oversized body`, async () => {
      assertRefusal(
        await api.request(method, path, { text: 'x'.repeat(100_000) }),
        413,
        'body_too_large'
      );
    });
  }

  if (querySchema) {
    test(`${name} survives invalid query parameters`, async () => {
      for (const query of listInvalidInputs(querySchema)) {
        const entries = Object.entries(query).map(([key, value]) => [
          key,
          typeof value === 'string' ? value : JSON.stringify(value),
        ]);
        assertSafeResult(
          (await api.request(method, `${path}?${new URLSearchParams(entries)}`)).body,
          query
        );
      }
    });
  }

  if (route.path.includes(':')) {
    test(`${name} refuses malformed path parameters`, async () => {
      for (const value of ['%00', '%ZZ', '..%2F..%2Fpackage.json', '-1', '9'.repeat(40)]) {
        const lastParameterPattern = /:\w+(?!.*:)/;
        const invalidPath = buildExamplePath(route.path.replace(lastParameterPattern, value), ids);
        const { status } = await api.request(
          method,
          invalidPath,
          buildExampleInput(bodySchema, ids)
        );
        assert.ok([400, 404].includes(status), `${invalidPath} returned ${status}`);
      }
    });
  }

  if (route.multipartSchema) {
    test(`${name} survives invalid form fields`, async () => {
      const file = await createPdf();
      for (const field of listFieldNames(route.multipartSchema)) {
        const applicant = await createApplicant(server);
        for (const value of INVALID_VALUES.filter((candidate) => typeof candidate !== 'object')) {
          const form = buildUploadForm([file], { requirementId: ids.requirementId });
          form.set(field, String(value));
          assertSafeResult((await applicant.api.request(method, path, form)).body, {
            [field]: value,
          });
        }
      }
    });
  }
}

for (const socketEvent of listSocketEvents(server.context.features)) {
  test(`${socketEvent.name} survives invalid payloads`, async (t) => {
    const socket = await connectSocket(server, findAllowedUser(socketEvent));
    t.after(() => socket.close());
    await socket.emitWithAck('room:join', { liveRoomId: ids.liveRoomId });
    for (const payload of [
      ...listInvalidInputs(socketEvent.schema),
      null,
      'text',
      { role: 'advisor' },
      Buffer.alloc(8),
      DEEPLY_NESTED_VALUE,
    ]) {
      assertSafeResult(await socket.emitWithAck(socketEvent.name, payload), payload);
    }
  });
}

test('an oversized socket event closes that socket only', async () => {
  const socket = await connectSocket(server, student);
  const disconnection = waitForEvent(socket, 'disconnect');
  socket.emit('message:send', { body: 'x'.repeat(100_000) });
  assert.equal(await disconnection, 'transport close');
  assert.deepEqual(await server.anonymous.get('/health'), { status: 'ok' });
});

test('all of the invalid input grows the process by less than 300 MB', () => {
  assert.ok(process.memoryUsage.rss() - initialMemoryBytes < MAX_MEMORY_GROWTH_BYTES);
});
