// Usage: npm run faults [-- SEED]
import { runFaultScenario } from './scenario.js';

const ROUND_COUNT = 6;

const seed = Number(process.argv[2] ?? Date.now() % 1_000_000);
console.log(`Seed ${seed}: ${ROUND_COUNT} rounds of every fault, against two servers`);
const { acknowledgedCounts, retryCounts, problems } = await runFaultScenario({
  seed,
  roundCount: ROUND_COUNT,
});
console.log('Acknowledged:', acknowledgedCounts);
console.log('Retries by cause:', retryCounts);
problems.forEach((problem) => console.error(problem));
console.log(`${problems.length} problems`);
process.exitCode = problems.length > 0 ? 1 : 0;
