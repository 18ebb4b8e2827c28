import { getServerCapabilitiesContract, type ServerCapabilities } from '@cuemark/domain';
import { readLanguageModelConfiguration } from '../../engines/languageModel/configuration';
import { createPublicCallable } from '../callable';

async function readServerCapabilities(
  environment: Record<string, string | undefined>,
): Promise<ServerCapabilities> {
  const { createTranscriptionEngine, readTranscriptionOptions } = await import('../../engines/transcription');
  return {
    languages: await createTranscriptionEngine(readTranscriptionOptions(environment)).listLanguages(),
    canWrite: readLanguageModelConfiguration(environment) !== null,
  };
}

export function createCapabilityFunctions() {
  let capabilities: ServerCapabilities | undefined;
  return {
    getServerCapabilities: createPublicCallable(
      getServerCapabilitiesContract,
      async () => (capabilities ??= await readServerCapabilities(process.env)),
      // Bounds the cost of a function that anyone can call.
      { maxInstances: 5 },
    ),
  };
}
