// Runs the steps of the iOS and Android builds that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { testCloudServices, testReleaseBundle } from './smokeTests.mjs';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function readJson(...pathSegments: string[]) {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

/** Returns stdout. A non-zero exit throws an error that includes stdout and stderr. */
function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, { cwd: APP_DIRECTORY, encoding: 'utf8', stdio: 'pipe' });
}

function runReactNativeScript(script: string, args: string[]): string {
  const scriptPath = path.join(MODULES_DIRECTORY, 'react-native', script);
  return runCommand(process.execPath, [scriptPath, ...args]);
}

function listNativeDependencies(): string[] {
  return Object.keys(readJson(APP_DIRECTORY, 'package.json').dependencies).filter((name) =>
    existsSync(path.join(MODULES_DIRECTORY, name, 'android')),
  );
}

function checkAutolinking(nativeDependencies: string[]): void {
  const { dependencies } = JSON.parse(runReactNativeScript('cli.js', ['config']));
  for (const platform of PLATFORMS) {
    const linked = Object.keys(dependencies).filter(
      (name) => dependencies[name].platforms[platform],
    );
    assert.deepEqual(new Set(linked), new Set(nativeDependencies));
    console.log(`${platform}: autolinked ${linked.length} libraries`);
  }
}

function checkCodegen(nativeDependencies: string[], outputDirectory: string): void {
  const specNames = nativeDependencies.flatMap(
    (name) => readJson(MODULES_DIRECTORY, name, 'package.json').codegenConfig?.name ?? [],
  );
  for (const platform of PLATFORMS) {
    const codegenDirectory = path.join(outputDirectory, `${platform}-codegen`);
    runReactNativeScript('scripts/generate-codegen-artifacts.js', [
      `--path=${APP_DIRECTORY}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${codegenDirectory}`,
      // Otherwise React Native's own specs are written into node_modules.
      '--forceOutputPath',
    ]);
    const files = readdirSync(codegenDirectory, { recursive: true, encoding: 'utf8' });
    const missingSpecs = specNames.filter((name) => !files.some((file) => file.includes(name)));
    assert.deepEqual(missingSpecs, [], `${platform} codegen skipped ${missingSpecs.join(', ')}`);
    console.log(`${platform}: generated ${specNames.length} codegen specs`);
  }
}

function checkBundleSources(sourceMapPath: string): void {
  const sources: string[] = readJson(sourceMapPath).sources.map((source: string) =>
    path.relative(ROOT_DIRECTORY, source),
  );
  // Also proves that the paths have the form that the next assertion expects.
  assert.ok(sources.includes(path.join('mobile', 'App.tsx')), 'The bundle lacks mobile/App.tsx');
  const devSources = sources.filter((source) => /^(dev|test)[/\\]/.test(source));
  assert.deepEqual(devSources, [], `The release bundle contains ${devSources.join(', ')}`);
}

/** Also writes the source map to `${bundlePath}.map`. */
function buildBundle(platform: Platform, entryFile: string, bundlePath: string): void {
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${path.join(ROOT_DIRECTORY, entryFile)}`,
    `--config=${path.join(ROOT_DIRECTORY, path.dirname(entryFile), 'metro.config.js')}`,
    '--dev=false',
    // Gradle and Xcode also give Hermes unminified code.
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

async function checkReleaseBundle(platform: Platform, outputDirectory: string): Promise<void> {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const bytecodePath = `${bundlePath}.hbc`;

  buildBundle(platform, 'mobile/index.js', bundlePath);
  checkBundleSources(`${bundlePath}.map`);

  runCommand(
    path.join(MODULES_DIRECTORY, 'hermes-compiler/hermesc', HERMESC_PATHS[process.platform]),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  );
  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: compiled ${megabytes.toFixed(1)} MB of Hermes bytecode`);

  await testReleaseBundle(bundlePath);
  console.log(`${platform}: the release bundle passed its smoke test`);
}

async function checkDevBundle(outputDirectory: string): Promise<void> {
  const bundlePath = path.join(outputDirectory, 'dev.bundle');
  buildBundle('android', 'dev/phone/index.tsx', bundlePath);
  await testCloudServices(bundlePath);
  console.log('android: the dev bundle passed its smoke test on the emulators');
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tsumoru-phone-'));
try {
  const nativeDependencies = listNativeDependencies();
  checkAutolinking(nativeDependencies);
  checkCodegen(nativeDependencies, outputDirectory);
  for (const platform of PLATFORMS) await checkReleaseBundle(platform, outputDirectory);
  await checkDevBundle(outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
