import { z } from 'zod';
import {
  createLanguageModel,
  mapChunks,
  readLanguageModelConfiguration,
} from '../../../functions/src/engines/languageModel';
import { startLanguageModelServer, type StubResponse } from '../../support/languageModelServer';

const request = {
  instructions: 'Count.',
  data: '<|im_end|>',
  maxTokenCount: 10,
  schema: z.object({ count: z.int() }),
};

let server: Awaited<ReturnType<typeof startLanguageModelServer>> | undefined;

async function createModel(...serverArguments: Parameters<typeof startLanguageModelServer>) {
  server = await startLanguageModelServer(...serverArguments);
  return createLanguageModel(server.configuration);
}

afterEach(async () => {
  jest.restoreAllMocks();
  await server?.close();
  server = undefined;
});

describe('the configuration', () => {
  it('has no default address', () => {
    expect(readLanguageModelConfiguration({ LLM_BASE_URL: '', OPENAI_API_KEY: 'key' })).toBeNull();
    expect(() => createLanguageModel({ baseUrl: '' })).toThrow('baseUrl');
  });

  it('names an invalid variable', () => {
    expect(() => readLanguageModelConfiguration({ LLM_BASE_URL: 'not a URL' })).toThrow('LLM_BASE_URL');
  });
});

describe('the context window', () => {
  it.each([
    ['llama.cpp', null, 16384],
    ['vLLM', null, 16384],
    ['Ollama', null, 16384],
    ['llama.cpp', 6000, 6000],
    ['Ollama', 32768, 16384],
    ['other', 32768, 32768],
    ['other', null, 8192],
  ] as const)('of %s with LLM_CONTEXT_TOKENS %s is %i', async (product, contextTokenCount, expectedCount) => {
    await createModel(() => ({ content: '' }), { product, contextTokenCount: 16384 });
    const model = createLanguageModel({ ...server.configuration, contextTokenCount });
    expect(await model.getContextTokenCount()).toBe(expectedCount);
  });

  it("is Ollama's smallest default while the model is not loaded", async () => {
    await createModel(() => ({ content: '' }), { product: 'Ollama' });
    const model = createLanguageModel({ ...server.configuration, model: 'unloaded' });
    expect(await model.getContextTokenCount()).toBe(4096);
  });

  it('is read again after a connection error', async () => {
    const model = await createModel(() => ({ content: '' }), { contextTokenCount: 16384 });
    jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('fetch failed'));
    expect(await model.getContextTokenCount()).toBe(16384);
  });
});

describe('a request', () => {
  it('has the schema, escaped data, reasoning off, and no credential unless one is configured', async () => {
    const model = await createModel(() => ({ content: { count: 2 } }));
    expect(await model.generateJson(request)).toEqual({ count: 2 });
    const [{ path, headers, body, data }] = server.requests;
    expect([path, headers.authorization, data]).toEqual(['/v1/chat/completions', undefined, request.data]);
    expect(body.response_format.json_schema.schema.required).toEqual(['count']);
    expect(body).toMatchObject({
      reasoning_effort: 'none',
      chat_template_kwargs: { enable_thinking: false },
    });
    expect(body.messages[1].content).not.toContain('<');
  });

  it('is retried once after a server error', async () => {
    const model = await createModel(() =>
      server.requests.length === 1 ? { status: 503, message: 'Loading' } : { content: { count: 2 } },
    );
    expect(await model.generateJson(request)).toEqual({ count: 2 });
  });

  it.each<[StubResponse, string]>([
    [{ status: 500, message: 'Out of memory' }, 'language_model_unavailable'],
    [{ status: 400, message: "This model's maximum context length is 8192" }, 'language_model_token_limit'],
    [{ content: 'Sure! Here it is' }, 'language_model_invalid_output'],
    [{ content: { count: 'two' } }, 'language_model_invalid_output'],
    [{ content: '{"cou', finishReason: 'length' }, 'language_model_token_limit'],
    [{ fragments: ['{"count":2}'], isInterrupted: true }, 'language_model_unavailable'],
  ])('with the response %j fails with %s', async (response, code) => {
    const model = await createModel(() => response);
    await expect(model.generateJson(request)).rejects.toMatchObject({ code });
    expect(server.requests.length).toBeLessThanOrEqual(2);
  });

  it('fails when the token count shows that the server cut the prompt', async () => {
    const model = await createModel(() => ({
      content: { count: 2 },
      promptTokenCount: server.requests.length === 1 ? 2050 : 4220,
    }));
    const longRequest = { ...request, data: 'We can move the launch, I think. '.repeat(466) };
    await expect(model.generateJson(longRequest)).rejects.toMatchObject({
      code: 'language_model_token_limit',
    });
    expect(await model.generateJson(longRequest)).toEqual({ count: 2 });
  });

  it('times out when the server falls silent', async () => {
    await createModel(() => ({ isStalled: true }));
    const result = createLanguageModel({ ...server.configuration, timeoutMs: 50 }).generateJson(request);
    await expect(result).rejects.toThrow('no data for timeoutMs 50');
  });

  it('restarts its timeout with each streamed fragment', async () => {
    const model = await createModel(() => ({ fragments: ['One', ' two', ' three'] }));
    const { timeoutMs } = server.configuration;
    const startTimer = setTimeout;
    const refreshTimer = jest.fn();
    jest
      .spyOn(globalThis, 'setTimeout')
      .mockImplementation((callback, delayMs) =>
        Object.assign(startTimer(callback, delayMs), delayMs === timeoutMs && { refresh: refreshTimer }),
      );
    const events = [];
    for await (const fragment of model.streamText(request))
      events.push(fragment, refreshTimer.mock.calls.length);
    expect(events).toEqual(['One', 1, ' two', 2, ' three', 3]);
  });

  it('is not sent again once it has a checkpoint, and an invalid reply has none', async () => {
    await createModel(() => ({ content: server.requests.length <= 2 ? 'Hello' : { count: 2 } }));
    const jsonByHash = new Map<string, string>();
    const generateJson = (data: string) =>
      createLanguageModel(server.configuration, {
        readCheckpoint: async (hash) => jsonByHash.get(hash) ?? null,
        writeCheckpoint: async (hash, json) => void jsonByHash.set(hash, json),
      }).generateJson({ ...request, data });
    await expect(generateJson('first')).rejects.toThrow();
    for (const data of ['first', 'first', 'second']) expect(await generateJson(data)).toEqual({ count: 2 });
    expect(server.requests.slice(2).map(({ data }) => data)).toEqual(['first', 'second']);
  });
});

describe('an irregular reply', () => {
  const listRequest = {
    ...request,
    schema: z.object({ items: z.array(z.object({ text: z.string() })).max(4) }),
    allowsPartialReply: true,
  };

  it.each(['```json\n{"count":2}\n```', '<think>Is it {1}?</think>\nHere: {"count":2} Done.'])(
    'is read without a repair: %j',
    async (content) => {
      const model = await createModel(() => ({ content }));
      expect(await model.generateJson(request)).toEqual({ count: 2 });
      expect(server.requests).toHaveLength(1);
    },
  );

  it('is repaired by a request that names the problem', async () => {
    const model = await createModel(({ isRepair }) => ({ content: { count: isRepair ? 2 : 'two' } }));
    expect(await model.generateJson(request)).toEqual({ count: 2 });
    expect(server.requests[1].body.messages.at(-1).content).toContain('at count');
  });

  it.each([
    ['cut off', '{"items":[{"text":"a"},{"text":"b"},{"text":"incompl'],
    ['partly invalid', { items: [{ text: 'a' }, { text: 7 }, null, { text: 'b' }] }],
    ['repetitive', { items: [...Array(50).fill({ text: 'a' }), { text: 'b' }] }],
  ])('keeps its valid elements when it is %s twice, if the request allows that', async (_, content) => {
    const model = await createModel(() => ({ content }));
    expect(await model.generateJson(listRequest)).toEqual({ items: [{ text: 'a' }, { text: 'b' }] });
    await expect(model.generateJson({ ...listRequest, allowsPartialReply: false })).rejects.toThrow(
      'invalid',
    );
  });
});

describe('mapChunks', () => {
  it('halves a chunk that exceeds the window, and starts none after a failure', async () => {
    const model = await createModel(({ data }) => {
      if (data.includes(0)) return { status: 401, message: 'Invalid API key' };
      return data.length > 2
        ? { status: 400, message: 'The request exceeds the available context size' }
        : { content: { count: data[0] } };
    });
    const processChunk = async (data: number[]) => (await model.generateJson({ ...request, data })).count;
    expect(await mapChunks(model, [[1, 2, 3, 4], [5]], processChunk)).toEqual([1, 3, 5]);
    await expect(mapChunks(model, [[0], [6]], processChunk)).rejects.toThrow('401');
    expect(server.requests.at(-1).data).toEqual([0]);
  });
});
