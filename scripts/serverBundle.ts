import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import rootManifest from '../package.json';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

export interface ServerBundle {
  workspace: string;
  entryFile: string;
  outputDirectory: string;
}

/**
 * Writes the bundle's standalone `package.json` and returns its esbuild options. A deploy does not follow npm
 * workspaces, so `domain/` is bundled and the workspace's other dependencies stay external.
 */
export function prepareServerBundle({ workspace, entryFile, outputDirectory }: ServerBundle): BuildOptions {
  const workspaceDirectory = path.join(ROOT_DIRECTORY, workspace);
  const { name, version, dependencies } = JSON.parse(
    readFileSync(path.join(workspaceDirectory, 'package.json'), 'utf8'),
  ) as {
    name: string;
    version: string;
    dependencies: Record<string, string>;
  };
  delete dependencies['@cuemark/domain'];
  const { overrides, allowScripts } = rootManifest;
  const manifest = {
    name,
    version,
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies,
    overrides,
    allowScripts,
  };
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  // npm releases without `allowScripts` would run onnxruntime-node's download of GPU libraries.
  writeFileSync(path.join(outputDirectory, '.npmrc'), 'ignore-scripts=true\n');

  const sourceDirectory = path.join(workspaceDirectory, 'src');
  const workerEntries = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.worker.ts'))
    .map((filePath) => ({ in: path.join(sourceDirectory, filePath), out: path.basename(filePath, '.ts') }));

  return {
    entryPoints: [{ in: path.join(ROOT_DIRECTORY, entryFile), out: 'index' }, ...workerEntries],
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  };
}

/** The production entry point of `workspace`, bundled into its `dist/`. */
export function prepareReleaseBundle(workspace: string): BuildOptions {
  const outputDirectory = path.join(ROOT_DIRECTORY, workspace, 'dist');
  return prepareServerBundle({ workspace, entryFile: `${workspace}/src/index.ts`, outputDirectory });
}
