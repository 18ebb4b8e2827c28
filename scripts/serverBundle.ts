import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import rootManifest from '../package.json';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

interface ServerBundle {
  workspace: string;
  /** Source paths by output name; `index` is the package's main file. */
  entryFiles: Record<string, string>;
  outputDirectory: string;
}

type LockedPackages = Record<string, { version: string; dependencies?: Record<string, string> }>;

/** The workspace's npm dependencies, pinned to the versions that the tests ran on. */
function readLockedDependencies(workspace: string) {
  const lockText = readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8');
  const { packages } = JSON.parse(lockText) as { packages: LockedPackages };
  const getVersion = (name: string) =>
    (packages[`${workspace}/node_modules/${name}`] ?? packages[`node_modules/${name}`])?.version;
  const names = Object.keys(packages[workspace]?.dependencies ?? {}).filter(
    (name) => name !== '@cuemark/domain',
  );
  return Object.fromEntries(names.map((name) => [name, getVersion(name)]));
}

/**
 * Writes the bundle's standalone `package.json` and returns its esbuild options. A deploy does not follow npm
 * workspaces, so `domain/` is bundled and the workspace's other dependencies stay external.
 */
export function prepareServerBundle({ workspace, entryFiles, outputDirectory }: ServerBundle): BuildOptions {
  const workspaceDirectory = path.join(ROOT_DIRECTORY, workspace);
  const dependencies = readLockedDependencies(workspace);
  const { version, overrides, allowScripts } = rootManifest;
  const manifest = {
    name: `cuemark-${workspace}`,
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
  // Files that the code opens by name, beside its own module.
  const siblingEntries = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\.(worker\.ts|opus)$/.test(filePath))
    .map((filePath) => ({ in: path.join(sourceDirectory, filePath), out: path.parse(filePath).name }));

  return {
    entryPoints: [
      ...Object.entries(entryFiles).map(([out, filePath]) => ({
        in: path.join(ROOT_DIRECTORY, filePath),
        out,
      })),
      ...siblingEntries,
    ],
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    loader: { '.opus': 'copy' },
    external: Object.keys(dependencies),
    logLevel: 'warning',
  };
}

/** The production entry point of `workspace`, bundled into its `dist/`. */
export function prepareReleaseBundle(workspace: string): BuildOptions {
  const outputDirectory = path.join(ROOT_DIRECTORY, workspace, 'dist');
  const entryFiles = {
    index: `${workspace}/src/index.ts`,
    ...(workspace === 'functions' && { cli: 'functions/src/cli/main.ts' }),
  };
  return prepareServerBundle({ workspace, entryFiles, outputDirectory });
}
