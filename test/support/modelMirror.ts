import { createHash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { startHttpServer } from '../../dev/scripts/httpServer';
import { STANDARD_MODELS } from '../../functions/src/engines/standardModels';
import type { ModelFiles } from './generatedModels/speechModels';

export function sendRange(
  content: Buffer,
  request: IncomingMessage,
  response: ServerResponse,
  byteLimit = Infinity,
): void {
  const start = Number(/\d+/.exec(request.headers.range)[0]);
  response.writeHead(206, {
    'Content-Range': `bytes ${start}-${content.length - 1}/${content.length}`,
    'Content-Length': content.length - start,
  });
  if (start + byteLimit < content.length) response.write(content.subarray(start, start + byteLimit));
  else response.end(content.subarray(start));
}

/**
 * Serves `filesById` on loopback at the standard models' addresses, through a redirect as Hugging Face does.
 * `manifest` is the real one with these files' sizes and digests.
 */
export async function startModelMirror(filesById: Record<string, ModelFiles>) {
  const contentByPath = new Map<string, Buffer>();
  const manifest = STANDARD_MODELS.filter(({ id }) => id in filesById).map((model) => ({
    ...model,
    files: model.files.map(({ name }) => {
      const content = filesById[model.id][name];
      contentByPath.set(`/${model.repository}/resolve/${model.revision}/${name}`, content);
      return { name, sizeBytes: content.length, sha256: createHash('sha256').update(content).digest('hex') };
    }),
  }));
  const mirror = {
    manifest,
    sendFile: sendRange,
    ...(await startHttpServer((request, response) => {
      const [filePath, query] = request.url.split('?');
      if (!contentByPath.has(filePath)) response.writeHead(404).end();
      else if (!query) response.writeHead(302, { Location: `${filePath}?signature` }).end();
      else mirror.sendFile(contentByPath.get(filePath), request, response);
    })),
  };
  return mirror;
}
