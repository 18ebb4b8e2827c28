import which from 'which';

const DESCRIPTION_BY_COMMAND = {
  java: 'Java 17 or later, for the Firestore emulator',
  firebase: 'the Firebase CLI (npm install --global firebase-tools, then firebase setup:emulators:firestore)',
  ffmpeg: 'ffmpeg, to decode audio',
};

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const CHROMIUM_DESCRIPTION =
  'Chromium, for the end-to-end tests (put it on PATH or set CHROMIUM_PATH)';

export const LLAMA_SERVER_DESCRIPTION = "llama.cpp's llama-server (put it on PATH or set LLAMA_SERVER_PATH)";

const findCommand = (command: string) => which.sync(command, { nothrow: true });

export function findChromium(): string | undefined {
  return process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findCommand).find((path) => path !== null);
}

export function findLlamaServer(environment: Record<string, string | undefined>): string | null {
  return findCommand(environment.LLAMA_SERVER_PATH || 'llama-server');
}

export function assertPrerequisites(): void {
  const missingLines = Object.entries(DESCRIPTION_BY_COMMAND)
    .filter(([command]) => findCommand(command) === null)
    .map(([, description]) => `  - ${description}`);
  if (missingLines.length > 0) throw new Error(`Missing from PATH:\n${missingLines.join('\n')}`);
}
