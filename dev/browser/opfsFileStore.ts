import type { FileStore } from '../../src/types';

interface WorkerResponse {
  requestId: number;
  result?: unknown;
  errorMessage?: string;
}

/** A `FileStore` on the origin private file system, served by public/fileStoreWorker.js. */
export function createOpfsFileStore(): FileStore {
  const worker = new Worker('/fileStoreWorker.js');
  const handlerByRequestId = new Map<number, (response: WorkerResponse) => void>();
  let nextRequestId = 0;

  worker.onmessage = ({ data }: MessageEvent<WorkerResponse>) => {
    handlerByRequestId.get(data.requestId)?.(data);
    handlerByRequestId.delete(data.requestId);
  };

  function bindOperation<Result>(name: string) {
    return (...parameters: unknown[]) =>
      new Promise<Result>((resolve, reject) => {
        const requestId = nextRequestId++;
        handlerByRequestId.set(requestId, ({ result, errorMessage }) =>
          errorMessage ? reject(new Error(errorMessage)) : resolve(result as Result),
        );
        worker.postMessage({ requestId, name, parameters });
      });
  }

  return {
    getSize: bindOperation('getSize'),
    getModifiedAt: bindOperation('getModifiedAt'),
    readBytes: bindOperation('readBytes'),
    readText: bindOperation('readText'),
    writeFile: bindOperation('writeFile'),
    appendFile: bindOperation('appendFile'),
    listDirectory: bindOperation('listDirectory'),
    moveFile: bindOperation('moveFile'),
    removePath: bindOperation('removePath'),
    copyFromUri: bindOperation('copyFromUri'),
    getUri: async (path) => URL.createObjectURL(await bindOperation<File>('getFile')(path)),
    async getAvailableBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
