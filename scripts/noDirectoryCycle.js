const { readdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');
const { preProcessFile } = require('typescript');

/** The two sibling directories between which an import crosses; null when one directory contains the other. */
function getDirectoryEdge(importerPath, specifier) {
  if (!specifier.startsWith('.')) return null;
  const importedPath = path.resolve(path.dirname(importerPath), specifier);
  const isDirectory = statSync(importedPath, { throwIfNoEntry: false })?.isDirectory();
  const source = path.dirname(importerPath).split(path.sep);
  const target = (isDirectory ? importedPath : path.dirname(importedPath)).split(path.sep);
  const index = source.findIndex((name, nameIndex) => name !== target[nameIndex]);
  if (index === -1 || index >= target.length) return null;
  return [source, target].map((names) => names.slice(0, index + 1).join(path.sep));
}

function readDirectoryEdges(rootDirectory) {
  return readdirSync(rootDirectory, { recursive: true })
    .filter((relativePath) => relativePath.endsWith('.ts'))
    .map((relativePath) => path.join(rootDirectory, relativePath))
    .flatMap((filePath) =>
      preProcessFile(readFileSync(filePath, 'utf8')).importedFiles.map(({ fileName }) =>
        getDirectoryEdge(filePath, fileName),
      ),
    )
    .filter(Boolean);
}

function findReachableDirectories(edges, startDirectory) {
  const directories = new Set([startDirectory]);
  for (const directory of directories) {
    for (const [source, target] of edges) if (source === directory) directories.add(target);
  }
  return directories;
}

const edgesByRootDirectory = new Map();

/** ESLint rule. Reports an import that closes a cycle between sibling directories below its option, at any depth. */
module.exports = {
  meta: { type: 'problem', schema: [{ type: 'string' }] },
  create(context) {
    const [rootDirectory] = context.options;
    if (!edgesByRootDirectory.has(rootDirectory))
      edgesByRootDirectory.set(rootDirectory, readDirectoryEdges(rootDirectory));
    const edges = edgesByRootDirectory.get(rootDirectory);
    return {
      '[source.type="Literal"]'({ source: node }) {
        const edge = getDirectoryEdge(context.filename, node.value);
        if (!edge || !findReachableDirectories(edges, edge[1]).has(edge[0])) return;
        const [source, target] = edge.map((directory) => path.relative(rootDirectory, directory));
        context.report({ node, message: `Directory ${source} imports ${target}, which depends on it.` });
      },
    };
  },
};
