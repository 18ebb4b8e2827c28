import { TEMPLATES } from '@cuemark/domain';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { startLlamaServer } from '../../dev/scripts/llamaServer';
import { createAnalyzer } from '../../functions/src/engines/analysis';
import {
  createLanguageModel,
  type LanguageModelConfiguration,
  readLanguageModelConfiguration,
} from '../../functions/src/engines/languageModel';
import { requestCompletion } from '../../functions/src/engines/languageModel/chatCompletion';
import { createRandomModel } from '../support/generatedModels/languageModel';
import { startLanguageModelServer } from '../support/languageModelServer';
import { createClaim, createNotesResponse } from '../support/notesReplies';
import { memo } from '../support/transcripts';

const serverPath = process.env.LLAMA_SERVER_PATH;
const CONTEXT_TOKEN_COUNT = 12288;

// The model has random weights: these tests cover the protocol and the schemas, not the output's quality.
(serverPath ? describe : describe.skip)('llama.cpp server', () => {
  let modelDirectory: string;
  let stopServer: () => unknown;
  let configuration: LanguageModelConfiguration;
  const request = { instructions: 'Describe the data.', data: { text: 'Hello' }, maxTokenCount: 500 };

  beforeAll(async () => {
    modelDirectory = mkdtempSync(path.join(tmpdir(), 'cuemark-llama-'));
    const modelPath = path.join(modelDirectory, 'random.gguf');
    writeFileSync(modelPath, createRandomModel());
    const { environment } = await startLlamaServer({
      executablePath: serverPath,
      modelPath,
      logPath: path.join(modelDirectory, 'server.log'),
      contextTokenCount: CONTEXT_TOKEN_COUNT,
      environment: { ...process.env, LLAMA_ARG_THREADS: '1' },
      addCleanup: (cleanup) => (stopServer = cleanup),
    });
    configuration = readLanguageModelConfiguration(environment);
  });

  afterAll(async () => {
    await stopServer();
    rmSync(modelDirectory, { recursive: true });
  });

  it('reads the context window', async () => {
    expect(await createLanguageModel(configuration).getContextTokenCount()).toBe(CONTEXT_TOKEN_COUNT);
  });

  it('constrains a completion to the JSON schema', async () => {
    const schema = z.object({
      size: z.enum(['small', 'large']),
      digits: z.array(z.int().min(0).max(9)).length(3),
    });
    const result = await createLanguageModel(configuration).generateJson({ ...request, schema });
    expect(result.digits).toHaveLength(3);
  });

  it('streams text in several fragments', async () => {
    const fragments: string[] = [];
    for await (const fragment of createLanguageModel(configuration).streamText({
      ...request,
      maxTokenCount: 20,
    }))
      fragments.push(fragment);
    expect(fragments.length).toBeGreaterThan(1);
  });

  it('reports a request that exceeds the context window', async () => {
    const result = createLanguageModel(configuration).generateJson({
      ...request,
      schema: z.object({}),
      data: 'x'.repeat(2 * CONTEXT_TOKEN_COUNT),
    });
    await expect(result).rejects.toMatchObject({ code: 'language_model_token_limit' });
  });

  it('reports a missing API key', async () => {
    const result = createLanguageModel({ ...configuration, apiKey: null }).generateJson({
      ...request,
      schema: z.object({}),
    });
    await expect(result).rejects.toThrow('401');
  });

  it('compiles the schema of every request', async () => {
    const decisions = ['Order the tiles.', 'Call the plumber.'].map((text) =>
      createClaim(1, memo.segments[0].text, text),
    );
    const recorder = await startLanguageModelServer((stubRequest) =>
      createNotesResponse(stubRequest, { extraction: { decisions } }),
    );
    const analyzer = createAnalyzer({ languageModel: recorder.configuration });
    const customField = { key: 'k1', label: 'Size', type: 'select', options: ['27" \\ wide', 'Large'] };
    await Promise.allSettled([
      analyzer.analyzeTranscript(memo),
      analyzer.writeComic(memo),
      analyzer.generateClientFields({
        ...memo,
        clientForm: { fields: [...TEMPLATES.real_estate.fields.client, customField], usesAreas: true },
      }),
      analyzer.translateTranscript(memo, 'de'),
    ]);
    await recorder.close();
    const requests = recorder.requests.filter(({ isRepair }) => !isRepair);
    expect(requests).toHaveLength(7);
    for (const { body, replyKeys } of requests) {
      const { text, promptTokenCount } = await requestCompletion(configuration, { ...body, max_tokens: 80 });
      expect(text).toContain(`"${replyKeys[0]}"`);
      expect(promptTokenCount).toBeGreaterThan(0);
    }
  });

  it("gives no notes from a model that quotes nothing, and a comic of the speakers' words", async () => {
    const analyzer = createAnalyzer({ languageModel: configuration });
    await expect(analyzer.analyzeTranscript(memo)).rejects.toMatchObject({
      code: 'language_model_invalid_output',
    });
    expect(await analyzer.writeComic(memo)).toEqual(
      await createAnalyzer({ languageModel: null }).writeComic(memo),
    );
  });
});
