import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { LanguageModelConfiguration } from '../../functions/src/engines/languageModel';

export interface StubRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: any;
  /** The parsed user message. */
  data: any;
}

export type StubResponse =
  /** A value other than a string is serialised as JSON. */
  | { content: unknown; finishReason?: string }
  | { fragments: string[]; isInterrupted?: boolean }
  | { status: number; message: string }
  /** Sends the headers and never the body. */
  | { isStalled: true };

/** A stub of the OpenAI-compatible chat completions endpoint on a free loopback port. */
export async function startLanguageModelServer(createResponse: (request: StubRequest) => StubResponse) {
  const requests: StubRequest[] = [];
  const server = createServer(async (incomingMessage, response) => {
    const body: any = await json(incomingMessage);
    const request = {
      path: incomingMessage.url,
      headers: incomingMessage.headers,
      body,
      data: JSON.parse(body.messages.at(-1).content),
    };
    requests.push(request);
    const reply = createResponse(request);
    response.writeHead('status' in reply ? reply.status : 200, {
      'Content-Type': 'fragments' in reply ? 'text/event-stream' : 'application/json',
      'Retry-After-Ms': '1',
    });
    if ('isStalled' in reply) {
      response.flushHeaders();
    } else if ('status' in reply) {
      response.end(JSON.stringify({ error: { message: reply.message } }));
    } else if ('fragments' in reply) {
      const formatEvent = (choice: object) => `data: ${JSON.stringify({ choices: [choice] })}\n\n`;
      for (const content of reply.fragments) response.write(formatEvent({ delta: { content } }));
      response.end(
        reply.isInterrupted ? '' : `${formatEvent({ delta: {}, finish_reason: 'stop' })}data: [DONE]\n\n`,
      );
    } else {
      const content = typeof reply.content === 'string' ? reply.content : JSON.stringify(reply.content);
      response.end(
        JSON.stringify({ choices: [{ message: { content }, finish_reason: reply.finishReason ?? 'stop' }] }),
      );
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const configuration: LanguageModelConfiguration = {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    model: 'stub',
    apiKey: null,
    contextTokenCount: 8192,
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
