import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { LanguageModelConfiguration } from '../../functions/src/engines/languageModel';

export interface StubRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: any;
  /** The parsed user message. */
  data: any;
  /** The top-level keys of the reply's JSON schema; empty for a text request. */
  replyKeys: string[];
  isRepair: boolean;
}

export type StubResponse =
  /** A value other than a string is serialised as JSON. */
  | { content: unknown; finishReason?: string; promptTokenCount?: number }
  /** An async iterable lets a test hold the stream between two fragments. */
  | { fragments: Iterable<string> | AsyncIterable<string>; isInterrupted?: boolean }
  | { status: number; message: string }
  /** Sends the headers and never the body. */
  | { isStalled: true };

interface StubOptions {
  /** Selects the endpoint that reports the context window. */
  product?: 'llama.cpp' | 'vLLM' | 'Ollama' | 'other';
  contextTokenCount?: number;
  port?: number;
}

const MODEL = 'stub';

function createDocuments({ product = 'llama.cpp', contextTokenCount = 8192 }: StubOptions) {
  return {
    '/v1/models': {
      data: [{ id: MODEL, max_model_len: product === 'vLLM' ? contextTokenCount : undefined }],
    },
    '/props': product === 'llama.cpp' && { default_generation_settings: { n_ctx: contextTokenCount } },
    '/api/ps': product === 'Ollama' && {
      models: [{ name: `${MODEL}:latest`, context_length: contextTokenCount }],
    },
  };
}

function sendJson(response: ServerResponse, status: number, value: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json', 'Retry-After-Ms': '1' });
  response.end(JSON.stringify(value));
}

async function sendReply(response: ServerResponse, reply: StubResponse): Promise<void> {
  if ('status' in reply) return sendJson(response, reply.status, { error: { message: reply.message } });
  response.writeHead(200, { 'Content-Type': 'text/event-stream' }).flushHeaders();
  if ('isStalled' in reply) return;

  const { content, fragments, isInterrupted, finishReason = 'stop', promptTokenCount }: any = reply;
  const sendEvent = (event: object) => response.write(`data: ${JSON.stringify(event)}\n\n`);
  for await (const fragment of fragments ?? [typeof content === 'string' ? content : JSON.stringify(content)])
    sendEvent({ choices: [{ delta: { content: fragment } }] });
  if (!isInterrupted) {
    sendEvent({ choices: [{ delta: {}, finish_reason: finishReason }] });
    if (promptTokenCount) sendEvent({ choices: [], usage: { prompt_tokens: promptTokenCount } });
    response.write('data: [DONE]\n\n');
  }
  response.end();
}

/** A stub of a model server with the OpenAI-compatible chat API, on loopback. */
export async function startLanguageModelServer(
  createResponse: (request: StubRequest) => StubResponse | Promise<StubResponse>,
  options: StubOptions = {},
) {
  /** The chat requests. */
  const requests: StubRequest[] = [];
  const server = createServer(async (incomingMessage, response) => {
    const { method, url: path, headers } = incomingMessage;
    // fetch would reuse a closed connection when the next stub gets the same port, or after keepAliveTimeout.
    response.setHeader('Connection', 'close');
    if (method === 'GET') {
      const document = createDocuments(options)[path];
      return sendJson(response, document ? 200 : 404, document || { error: { message: 'Not found' } });
    }
    const body: any = await json(incomingMessage);
    const request = {
      path,
      headers,
      body,
      data: JSON.parse(body.messages[1].content),
      replyKeys: Object.keys(body.response_format?.json_schema.schema.properties ?? {}),
      isRepair: body.messages.length > 2,
    };
    requests.push(request);
    await sendReply(response, await createResponse(request));
  });
  await once(server.listen(options.port ?? 0, '127.0.0.1'), 'listening');
  const configuration: LanguageModelConfiguration = {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    model: MODEL,
    apiKey: null,
    contextTokenCount: null,
    timeoutMs: 30_000,
  };
  return {
    configuration,
    requests,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
