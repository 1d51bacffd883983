// Usage: tsx test/emulators/run.mts ["<command>"]
// Runs <command> from the repository root against the emulators, or serves them until Ctrl-C.
import {
  buildEmulatorFiles,
  ROOT_DIRECTORY,
  spawnFirebaseCli,
  waitForExit,
} from './firebaseCli.mjs';

const command = process.argv[2];
const args = command
  ? ['emulators:exec', `cd "${ROOT_DIRECTORY}" && ${command}`]
  : ['emulators:start'];

await buildEmulatorFiles();
process.exitCode = await waitForExit(spawnFirebaseCli(args, 'inherit'));
