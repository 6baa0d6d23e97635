import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runFaultScenario } from '../../faults/scenario.js';

test('nothing acknowledged is lost or duplicated in one round of every fault', async () => {
  const { problems } = await runFaultScenario({ seed: 1, roundCount: 1 });
  assert.deepEqual(problems, []);
});
