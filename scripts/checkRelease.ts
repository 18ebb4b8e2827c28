import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { prepareReleaseBundle, ROOT_DIRECTORY } from './serverBundle';

const APP_OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const DEVELOPMENT_SOURCE = /^\/?(dev|test|bench)\//;

function exportAppSources(platform: string): string[] {
  const outputDirectory = path.join(APP_OUTPUT_DIRECTORY, platform);
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync(
    'expo',
    [
      'export',
      '--platform',
      platform,
      '--source-maps',
      '--output-dir',
      outputDirectory,
      ...bytecodeArguments,
    ],
    {
      cwd: ROOT_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap(
      (filePath) =>
        (JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8')) as { sources: string[] })
          .sources,
    );
}

function buildServerSources(workspace: string): string[] {
  const { metafile } = buildSync({
    ...prepareReleaseBundle(workspace),
    absWorkingDir: ROOT_DIRECTORY,
    metafile: true,
  });
  return Object.keys(metafile.inputs);
}

function assertReleaseSources(bundleName: string, sources: string[]): void {
  // Guards against a change of path format that would make the check below pass for any bundle.
  if (!sources.some((source) => /^\/?domain\/src\//.test(source))) {
    throw new Error(`Bundle ${bundleName} lists no source under domain/src`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`Bundle ${bundleName} contains ${developmentSources.join(', ')}`);
  console.log(`${bundleName}: ${sources.length} modules, none from dev/, test/ or bench/`);
}

for (const workspace of ['functions', 'media-server'])
  assertReleaseSources(workspace, buildServerSources(workspace));
for (const platform of ['android', 'ios']) assertReleaseSources(platform, exportAppSources(platform));
