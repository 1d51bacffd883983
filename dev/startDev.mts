import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { createServer } from 'vite';
import { buildEmulatorFiles, spawnFirebaseCli } from '../test/emulators/firebaseCli.mjs';
import { seedTestLogins } from './seedTestLogins';
import { TEST_LOGINS } from './testLogins';

const EMULATORS_READY_MESSAGE = 'All emulators ready';

function reportEmulatorFailure(reason: string): void {
  console.warn(`${reason}\nThe preview keeps running, without Plus, accounts and backup.`);
}

function forwardCliOutput(output: Readable, onReady: () => void): void {
  createInterface({ input: output }).on('line', (line) => {
    console.log(line);
    if (line.includes(EMULATORS_READY_MESSAGE)) onReady();
  });
}

function createTestLogins(): void {
  seedTestLogins().then(
    () => console.table(TEST_LOGINS),
    (error: unknown) => console.error('Failed to create the test logins:', error),
  );
}

const server = await createServer({ root: import.meta.dirname });
await server.listen();
server.printUrls();

await buildEmulatorFiles();
const cli = spawnFirebaseCli(['emulators:start'], ['ignore', 'pipe', 'inherit']);
if (cli.stdout) forwardCliOutput(cli.stdout, createTestLogins);
cli.on('error', (error) => {
  reportEmulatorFailure(`The Firebase CLI is missing from PATH or cannot run (${error.message}).`);
});
cli.on('exit', (exitCode) => {
  if (exitCode && !cli.killed) reportEmulatorFailure(`The emulators exited with code ${exitCode}.`);
});

// The process exits once the server has closed and the CLI has stopped the emulators.
process.once('SIGINT', () => void server.close());
