/** What a program needs to find itself, its libraries and a temporary directory. */
const INHERITED_VARIABLES = ['PATH', 'LD_LIBRARY_PATH', 'TMPDIR', 'SystemRoot'];

/** The environment of a process that parses untrusted files. It holds no secret. */
export function createChildEnvironment(): NodeJS.ProcessEnv {
  return Object.fromEntries(
    INHERITED_VARIABLES.map((name) => [name, process.env[name]]),
  ) as NodeJS.ProcessEnv;
}
