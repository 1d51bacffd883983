import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import backendPackage from '../package.json';

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions', 'google-auth-library'] as const;

/** Writes a standalone package, because a Cloud Functions deployment cannot resolve workspaces. */
export async function bundleFunctions(entryPoint: string, outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [entryPoint],
    outfile: join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
  });
  const manifest = {
    private: true,
    main: 'index.js',
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map((name) => [name, backendPackage.dependencies[name]]),
    ),
  };
  await writeFile(join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
