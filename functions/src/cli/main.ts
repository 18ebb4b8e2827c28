import path from 'node:path';

interface Command {
  processFile(filePath: string): Promise<unknown>;
}

const COMMANDS = new Map<string, () => Promise<Command>>([
  ['transcribe-audio', () => import('./commands/transcribeAudio')],
  ['analyze-transcript', () => import('./commands/analyzeTranscript')],
  ['extract-text', () => import('./commands/extractText')],
  ['answer-questions', () => import('./commands/answerQuestions')],
]);

/** A failed file still gets its line, so line N of the output always belongs to file N. */
function reportFailure(filePath: string, error: unknown) {
  const message = error instanceof Error ? error.message : String(error);
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  console.error(`${filePath}: ${message}`);
  process.exitCode = 1;
  return { error: message, code };
}

async function runCommand([commandName = '', ...filePaths]: string[]) {
  const loadCommand = COMMANDS.get(commandName);
  if (!loadCommand || filePaths.length === 0) {
    console.error(`Usage: npm run -s ai -- ${[...COMMANDS.keys()].join('|')} FILE...`);
    process.exitCode = 2;
    return;
  }
  const { processFile } = await loadCommand();
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const baseDirectory = process.env.INIT_CWD ?? '';
  for (const filePath of filePaths) {
    const result = await processFile(path.resolve(baseDirectory, filePath)).catch((error: unknown) =>
      reportFailure(filePath, error),
    );
    console.log(JSON.stringify(result));
  }
}

void runCommand(process.argv.slice(2));
