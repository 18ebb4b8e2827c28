import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LANGUAGE_NAMES } from '@cuemark/domain';
import {
  createProgressPrinter,
  downloadModels,
  STANDARD_MODELS,
} from '../../../functions/src/engines/standardModels';
import { sendRange, startModelMirror } from '../../support/modelMirror';

const WEIGHTS = Buffer.from(Uint32Array.from({ length: 500_000 }, (_, index) => index).buffer);
const FILES = { 'model.int8.onnx': WEIGHTS, 'tokens.txt': Buffer.from('<unk> 0\n') };

let mirror, sendFile, modelDirectory, onProgress;
beforeEach(async () => {
  mirror = await startModelMirror({ 'sense-voice': FILES });
  sendFile = jest.spyOn(mirror, 'sendFile');
  modelDirectory = mkdtempSync(path.join(tmpdir(), 'cuemark-download-'));
  onProgress = jest.fn();
});
afterEach(() => {
  mirror.stop();
  rmSync(modelDirectory, { recursive: true });
});

const getPath = (fileName = '') => path.join(modelDirectory, 'sense-voice', fileName);
const listRanges = () => sendFile.mock.calls.map(([, request]) => request.headers.range);

function runDownload({ models = mirror.manifest, inactivityTimeoutMs = 60_000 } = {}) {
  const timing = { inactivityTimeoutMs, retryDelayMs: 0 };
  return downloadModels(models, { modelDirectory, mirrorUrl: mirror.url, onProgress, timing });
}

function writePartialFile(content) {
  mkdirSync(getPath());
  writeFileSync(getPath(`model.int8.onnx.${mirror.manifest[0].revision}.partial`), content);
}

function expectCompleteModel() {
  expect(readdirSync(getPath())).toEqual(Object.keys(FILES));
  for (const [name, content] of Object.entries(FILES))
    expect(readFileSync(getPath(name)).equals(content)).toBe(true);
}

it('pins every standard model to a commit and to digests, and names its languages', () => {
  for (const { revision, files, languages = [] } of STANDARD_MODELS) {
    expect(revision).toMatch(/^[\da-f]{40}$/);
    for (const { sha256 } of files) expect(sha256).toMatch(/^[\da-f]{64}$/);
    expect(Object.keys(LANGUAGE_NAMES)).toEqual(expect.arrayContaining(languages));
  }
});

it('downloads every file under one progress figure', async () => {
  const lines = [];
  onProgress = createProgressPrinter({ isTTY: false, write: (line) => lines.push(line) });
  await runDownload();
  expectCompleteModel();
  const percentages = lines.map((line) => parseInt(line));
  expect(percentages).toEqual([...new Set(percentages)].sort((left, right) => left - right));
  expect(lines.at(-1)).toBe('100%, 2 MB of 2 MB: sense-voice/tokens.txt\n');
});

it('requests nothing that it has, and replaces a file that was damaged at the same size', async () => {
  await runDownload();
  sendFile.mockClear();
  await runDownload();
  expect(sendFile).not.toHaveBeenCalled();

  writeFileSync(getPath('tokens.txt'), '<unk> 1\n');
  await runDownload();
  expect(sendFile).toHaveBeenCalledTimes(1);
  expectCompleteModel();
});

it("resumes an earlier run's partial file", async () => {
  writePartialFile(WEIGHTS.subarray(0, 700_000));
  await runDownload();
  expect(listRanges()).toEqual(['bytes=700000-', 'bytes=0-']);
  expect(onProgress.mock.calls[0][0].receivedBytes).toBeGreaterThan(700_000);
  expectCompleteModel();
});

it('starts again when the server ignores Range', async () => {
  writePartialFile(WEIGHTS.subarray(0, 700_000));
  sendFile.mockImplementation((content, _, response) => response.end(content));
  await runDownload();
  expectCompleteModel();
});

it('continues through any number of lost connections while it makes progress', async () => {
  sendFile.mockImplementation((content, request, response) => {
    sendRange(content, request, response, 200_000);
    onProgress.mockImplementation(() => response.socket?.end());
  });
  await runDownload();
  expect(new Set(listRanges()).size).toBeGreaterThanOrEqual(10);
  expectCompleteModel();
});

it('abandons a stalled connection', async () => {
  sendFile.mockImplementation(() => {});
  await expect(runDownload({ inactivityTimeoutMs: 20 })).rejects.toThrow('no data for 20 ms');
});

it.each([
  ['an HTTP error', (response) => response.writeHead(503).end(), 'HTTP 503'],
  ["a proxy's sign-in page", (response) => response.end('<html>'), 'Content-Length is 6, expected 2000000'],
  ['a reset connection', (response) => response.destroy(), 'other side closed'],
])('names %s and keeps the partial file', async (_, sendFailure, expectedMessage) => {
  writePartialFile(WEIGHTS.subarray(0, 1000));
  sendFile.mockImplementation((_content, _request, response) => sendFailure(response));
  await expect(runDownload()).rejects.toThrow(expectedMessage);

  sendFile.mockClear().mockImplementation(sendRange);
  await runDownload();
  expect(listRanges()[0]).toBe('bytes=1000-');
  expectCompleteModel();
});

it('discards a file with another SHA-256', async () => {
  sendFile.mockImplementation((content, request, response) =>
    sendRange(Buffer.alloc(content.length), request, response),
  );
  await expect(runDownload()).rejects.toThrow(`expected ${mirror.manifest[0].files[0].sha256}`);
  expect(readdirSync(getPath())).toEqual([]);
});

it('refuses before any request when the disk is too small', async () => {
  const [model] = mirror.manifest;
  const models = [{ ...model, files: [{ ...model.files[0], sizeBytes: 1e15 }] }];
  await expect(runDownload({ models })).rejects.toThrow(
    /has [\d,]+ MB free, and the download needs 1,000,000,500 MB/,
  );
  expect(sendFile).not.toHaveBeenCalled();
});
