import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServerForFile } from '../../support/fileServer.js';
import { createUser } from '../../support/users.js';

const server = await startServerForFile();
const { api } = await createUser(server, { language: 'es' });

const getInLanguage = (path, language) => api.get(path, undefined, { 'accept-language': language });
const getProgramName = async (language) =>
  (await getInLanguage('/programs', language)).items[0].name;

test("each of a user's phones gets the college's texts in its own language", async () => {
  assert.deepEqual(await Promise.all(['en', 'es'].map(getProgramName)), ['Business', 'Negocios']);
});

test('an unsupported Accept-Language falls back to the stored language', async () => {
  assert.equal(await getProgramName('fr'), 'Negocios');
});

test('the User record holds the stored language whatever the request accepts', async () => {
  assert.equal((await getInLanguage('/me', 'en')).language, 'es');
});
