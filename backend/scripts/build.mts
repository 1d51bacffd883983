import { join } from 'node:path';
import { bundleFunctions } from './bundleFunctions.mjs';

const BACKEND_DIRECTORY = join(import.meta.dirname, '..');

await bundleFunctions(join(BACKEND_DIRECTORY, 'src/index.ts'), join(BACKEND_DIRECTORY, 'build'));
