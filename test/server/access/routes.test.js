// Walks the server's own route table, so a new route or socket event is covered by being registered.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ROLES } from '@larkway/domain/roles';
import { createHttpApp } from '../../../server/platform/http/app.js';
import { listSocketEvents } from '../../../server/platform/realtime/server.js';
import { assertRefusal } from '../../support/assertions.js';
import { buildExampleInput, listFieldNames, requestExample } from '../../support/exampleInput.js';
import { startServerForFile } from '../../support/fileServer.js';
import { createStudentWithAllRecords, PRIVATE_TEXT } from '../../support/scenario.js';
import { connectSocket } from '../../support/socket.js';
import { createApplicant, createUser } from '../../support/users.js';

const server = await startServerForFile();
const { student, advisor, instructor, ids } = await createStudentWithAllRecords(server, {
  dob: '1971-11-23',
  phone: '3125559876',
});
const otherApplicant = await createApplicant(server, { programIndex: 1 });
const otherInstructor = await createUser(server, { role: 'instructor' });
const usersByRole = { applicant: otherApplicant, student, advisor, instructor };
const unknownIds = Object.fromEntries(Object.keys(ids).map((name) => [name, randomUUID()]));
const privateRoutes = server.routes.filter((route) => !route.isPublic);

const describeRoute = ({ method, path }) => `${method} ${path}`;

test('only the expected routes are public', () => {
  assert.deepEqual(
    server.routes
      .filter((route) => route.isPublic)
      .map(describeRoute)
      .sort(),
    [
      'GET /calendar/feeds/:token/larkway.ics',
      'GET /college',
      'GET /gifs/:fileName',
      'GET /health',
      'GET /metrics',
      'POST /auth/accept-invitation',
      'POST /auth/forgot-password',
      'POST /auth/login',
      'POST /auth/refresh',
      'POST /auth/register',
      'POST /auth/reset-password',
    ]
  );
});

test('a route that declares no access stops the server from starting', () => {
  const feature = {
    registerRoutes: (router) => router.get('/undeclared', (req, res) => res.end()),
  };
  assert.throws(
    () => createHttpApp({ ...server.context, features: [feature] }),
    /GET \/undeclared/
  );
});

for (const route of privateRoutes) {
  test(`${describeRoute(route)} refuses anonymous callers and other roles`, async () => {
    assertRefusal(await requestExample(server.anonymous, route, ids), 401, 'unauthorized');
    for (const role of ROLES.filter((name) => !route.roles.includes(name))) {
      assertRefusal(await requestExample(usersByRole[role].api, route, ids), 403, 'forbidden');
    }
  });
}

for (const outsider of [otherApplicant, otherInstructor]) {
  const isAllowed = ({ roles }) => roles.includes(outsider.role);

  for (const route of privateRoutes.filter(isAllowed).filter(({ path }) => path.includes(':'))) {
    test(`${describeRoute(route)} gives another ${outsider.role} the response for an unknown id`, async () => {
      const actual = await requestExample(outsider.api, route, ids);
      const expected = await requestExample(outsider.api, route, unknownIds);
      assert.deepEqual([actual.status, actual.body], [expected.status, expected.body]);
    });
  }

  const takesId = ({ schema }) => listFieldNames(schema).some((name) => name in ids);
  for (const { name, schema } of listSocketEvents(server.context.features)
    .filter(isAllowed)
    .filter(takesId)) {
    test(`${name} gives another ${outsider.role} the acknowledgement for an unknown id`, async (t) => {
      const socket = await connectSocket(server, outsider);
      t.after(() => socket.close());
      assert.deepEqual(
        await socket.emitWithAck(name, buildExampleInput(schema, ids)),
        await socket.emitWithAck(name, buildExampleInput(schema, unknownIds))
      );
    });
  }
}

async function readEveryRoute({ api }) {
  const getRoutes = privateRoutes.filter(({ method }) => method === 'GET');
  const responses = await Promise.all(getRoutes.map((route) => requestExample(api, route, ids)));
  return JSON.stringify(responses.map(({ body }) => body));
}

test('no route shows another applicant anything of a student', async () => {
  assert.doesNotMatch(
    await readEveryRoute(otherApplicant),
    new RegExp([student.id, student.email, PRIVATE_TEXT].join('|'))
  );
});

test("no route shows an instructor their student's email, birth date, phone or documents", async () => {
  assert.doesNotMatch(
    await readEveryRoute(instructor),
    new RegExp([student.email, student.dob, student.phone, ids.documentId].join('|'))
  );
});
