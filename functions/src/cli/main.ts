import { type FileProcessor, processFiles, UsageError } from './processFiles';

interface Command {
  runCommand(commandArguments: string[]): Promise<void>;
}

const createFileCommand = ({ processFile }: { processFile: FileProcessor }): Command => ({
  runCommand: (filePaths) => processFiles(filePaths, processFile),
});

const COMMANDS: [name: string, syntax: string, loadCommand: () => Promise<Command>][] = [
  [
    'transcribe-audio',
    '[--language CODE] [--vocabulary FILE] FILE...',
    () => import('./commands/transcribeAudio'),
  ],
  ['analyze-transcript', 'FILE...', () => import('./commands/analyzeTranscript').then(createFileCommand)],
  ['extract-text', 'FILE...', () => import('./commands/extractText').then(createFileCommand)],
  ['suggest-fields', 'FILE...', () => import('./commands/suggestFields').then(createFileCommand)],
  ['answer-questions', 'FILE...', () => import('./commands/answerQuestions').then(createFileCommand)],
  ['download-models', '[ID...]', () => import('./commands/downloadModels')],
  ['check-models', '', () => import('./commands/checkModels')],
];

async function dispatchCommand([commandName = '', ...commandArguments]: string[]): Promise<void> {
  const [, , loadCommand] = COMMANDS.find(([name]) => name === commandName) ?? [];
  if (!loadCommand) throw new UsageError(`Unknown command "${commandName}"`);
  await (await loadCommand()).runCommand(commandArguments);
}

dispatchCommand(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = error instanceof UsageError ? 2 : 1;
  if (error instanceof UsageError) {
    for (const [name, syntax] of COMMANDS) console.error(`Usage: npm run -s ai -- ${name} ${syntax}`);
  }
});
