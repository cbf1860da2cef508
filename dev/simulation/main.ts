import {parseArgs} from 'node:util';
import {startTestServer} from '../testing/testServer';
import {runScenario} from './scenario';
import {World} from './world';

function parsePositiveInteger(name: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`--${name} must be a positive integer, got ${text}`);
  }
  return Number(text);
}

async function main(): Promise<void> {
  const {values} = parseArgs({
    options: {
      'seed-count': {type: 'string', default: '5'},
      'first-seed': {type: 'string', default: '1'},
    },
  });
  const seedCount = parsePositiveInteger('seed-count', values['seed-count']);
  const firstSeed = parsePositiveInteger('first-seed', values['first-seed']);
  const eventCounts: Record<string, number> = {};
  const countEvent = (name: string) => {
    eventCounts[name] = (eventCounts[name] ?? 0) + 1;
  };
  let failureCount = 0;

  const server = await startTestServer();
  try {
    for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
      await runScenario(new World(server, seed, countEvent)).catch(error => {
        failureCount += 1;
        console.error(`Seed ${seed} failed: ${error.stack}`);
      });
    }
  } finally {
    await server.stop();
  }
  console.log(JSON.stringify(eventCounts, Object.keys(eventCounts).sort()));
  console.log(`simulation: ${seedCount - failureCount} passed, ${failureCount} failed`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

// A hang would otherwise empty the event loop and exit as a success.
process.exitCode = 1;
void main();
