// Runs the named suites, or all of them, and adds up their results.
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { printStep } from './lib/run';
import { CORES_PER_SUITE } from './test/runners';
import { type Outcome, suites } from './test/suites';

const named = process.argv.slice(2);
const unknown = named.find((name) => !(name in suites));
if (unknown) {
  console.error(`There is no suite "${unknown}". The suites are: ${Object.keys(suites).join(', ')}.`);
  process.exit(2);
}

// Exiting, rather than dying of the signal, stops the throwaway PostgreSQL.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

const total = { passed: 0, failed: 0 };
const summary: string[] = [];
const chosen = Object.entries(suites).filter(([name]) => named.length === 0 || named.includes(name));
const lanes = Math.max(Math.floor(availableParallelism() / CORES_PER_SUITE), 1);
await pLimit(lanes).map(chosen, async ([name, runSuite]) => {
  printStep(`Testing: ${name}`);
  const started = Date.now();
  const outcome = await runSuite(name).catch((error: unknown): Outcome => {
    console.error(error);
    return { passed: 0, failed: 1 };
  });

  if ('leftOutBecause' in outcome) {
    summary.push(`${name.padEnd(16)}LEFT OUT: ${outcome.leftOutBecause}`);
    if (process.env.CI === 'true') total.failed += 1;
  } else {
    const seconds = Math.round((Date.now() - started) / 1000);
    const verdict = outcome.failed > 0 ? `FAILED ${outcome.failed} of` : 'ok,';
    summary.push(`${name.padEnd(16)}${verdict} ${outcome.passed + outcome.failed} in ${seconds} s`);
    total.passed += outcome.passed;
    total.failed += outcome.failed;
  }
});

printStep('Results');
console.log(`${summary.sort().join('\n')}\n\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
