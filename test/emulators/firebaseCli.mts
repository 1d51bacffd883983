import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { bundleFunctions } from '../../backend/scripts/bundleFunctions.mjs';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
const BUILD_DIRECTORY = join(import.meta.dirname, 'build');

const CLI_OPTIONS = [
  `--config=${join(import.meta.dirname, 'firebase.json')}`,
  '--project=demo-tsumoru',
  '--only=auth,firestore,functions',
];

const CLI_ENVIRONMENT = {
  // In seconds. Loading the functions can exceed the default of 10 on a busy machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

/** firebase.json cannot refer to paths outside its own directory. */
export async function buildEmulatorFiles(): Promise<void> {
  await bundleFunctions(
    join(ROOT_DIRECTORY, 'dev/functions/index.ts'),
    join(BUILD_DIRECTORY, 'functions'),
  );
  await copyFile(
    join(ROOT_DIRECTORY, 'backend/firestore.rules'),
    join(BUILD_DIRECTORY, 'firestore.rules'),
  );
}

/** Forwards termination signals, so the CLI can stop the emulators' own processes. */
export function spawnFirebaseCli(args: string[], stdio: StdioOptions): ChildProcess {
  const cli = spawn('firebase', [...args, ...CLI_OPTIONS], {
    // The CLI writes its debug logs to the working directory.
    cwd: BUILD_DIRECTORY,
    env: { ...process.env, ...CLI_ENVIRONMENT },
    stdio,
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => cli.kill(signal));
  return cli;
}

/** Resolves to the exit code. Rejects if the process cannot be spawned. */
export function waitForExit(child: ChildProcess): Promise<number> {
  return new Promise((resolve, reject) => {
    child.on('error', reject).on('exit', (exitCode) => resolve(exitCode ?? 1));
  });
}
