import { readFileSync } from 'node:fs';
import { MAX_MEDIA_SIZE_BYTES } from '@cuemark/domain';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { PNG } from 'pngjs';
import sharp from 'sharp';
import { addAttachments, createImporter } from '../../../src/importing';
import { NoteResults } from '../../../src/processing';
import { getMediaPath } from '../../../src/storage';
import { createTestDatabase } from '../../support/createTestDatabase';
import { MemoryFileStore } from '../../support/MemoryFileStore';
import { storeNote, TEST_CLOCK } from '../../support/noteFixtures';
import { synthesizeSignal, transcodeFixture } from '../../support/speechFixtures';

const DURATION_MS = 3000;
const VIDEO_INPUT = '-f lavfi -i color=s=16x16:d=3';
const PNG_BYTES = PNG.sync.write(new PNG({ width: 2, height: 2 }));
const PDF_BYTES = Buffer.from('%PDF-1.4\n%%EOF\n');
const DOCX_BYTES = zipSync({
  '[Content_Types].xml': strToU8(
    '<Types><Override ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>',
  ),
  'word/document.xml': strToU8('<document/>'),
});

// Node has this global; a phone does not.
delete globalThis.DecompressionStream;

/** Starts with silence, which makes a variable bit rate look constant in the first frames. */
function encodeAudio(extension, options = '') {
  const source = synthesizeSignal('anoisesrc=seed=1,adelay=1000', DURATION_MS);
  // Without `bitexact`, Ogg and Matroska headers hold random ids.
  const outputOptions = `${options} -fflags +bitexact`.trim().split(' ');
  return readFileSync(transcodeFixture(source, extension, outputOptions));
}

/** ffmpeg builds usually lack an AMR encoder. Alternates speech frames with empty ones. */
function encodeAmr(signature, frameType, frameSize) {
  const framePair = [(frameType << 3) | 4, ...Array(frameSize - 1).fill(0), (15 << 3) | 4];
  return Buffer.concat([Buffer.from(signature), ...Array(DURATION_MS / 40).fill(Buffer.from(framePair))]);
}

async function createFixture() {
  const files = new MemoryFileStore();
  const database = await createTestDatabase();
  const noteResults = new NoteResults({ database, files, network: null, documents: null });
  const context = { files, database, noteResults, dependencies: { clock: TEST_CLOCK } };
  const importer = createImporter(context);
  function pickFile(fileName, content) {
    const path = `picked/${files.contentByPath.size}`;
    files.contentByPath.set(path, new Uint8Array(Buffer.from(content)));
    return { uri: `memory:${path}`, fileName, mime: null, sizeBytes: Buffer.from(content).length };
  }
  const listStoredPaths = () => [...files.contentByPath.keys()].filter((path) => !path.startsWith('picked/'));
  const getErrorCodes = () => importer.store.getState().failures.map(({ error }) => error.code ?? error);
  return { ...context, context, importer, pickFile, listStoredPaths, getErrorCodes };
}

const AUDIO_CASES = [
  ['wav', '24-bit', () => encodeAudio('wav', '-c:a pcm_s24le')],
  ['wav', 'float', () => encodeAudio('wav', '-c:a pcm_f32le')],
  ['mp3', 'constant bit rate', () => encodeAudio('mp3', '-ar 44100')],
  ['mp3', 'variable bit rate without a header', () => encodeAudio('mp3', '-q:a 2 -write_xing 0')],
  ['m4a', 'moov at the end', () => encodeAudio('m4a')],
  ['m4a', 'generic MP4 brand', () => encodeAudio('mp4', '-movflags faststart')],
  ['m4a', 'fragmented', () => encodeAudio('mp4', '-movflags empty_moov -frag_duration 500000')],
  ['3gp', 'AAC', () => encodeAudio('3gp', '-c:a aac')],
  ['aac', 'ADTS', () => encodeAudio('aac')],
  ['aac', 'ADTS after an ID3 tag', () => encodeAudio('aac', '-write_id3v2 1 -metadata title=Visit')],
  ['aiff', 'PCM', () => encodeAudio('aiff')],
  ['aiff', 'IMA4', () => encodeAudio('aiff', '-c:a adpcm_ima_qt')],
  ['wma', 'version 2', () => encodeAudio('wma', '-ar 44100')],
  ['mp4', 'of a video', () => encodeAudio('mp4', `${VIDEO_INPUT} -c:v libx264`)],
  [
    'mp4',
    'of a fragmented video',
    () => encodeAudio('mp4', `${VIDEO_INPUT} -c:v libx264 -movflags empty_moov -frag_duration 500000`),
  ],
  ['mov', 'of a video', () => encodeAudio('mov', `${VIDEO_INPUT} -c:v libx264`)],
  ['webm', 'of a video', () => encodeAudio('mkv', `${VIDEO_INPUT} -c:v libx264 -c:a flac`)],
  ['flac', 'lossless', () => encodeAudio('flac')],
  ['ogg', 'Vorbis', () => encodeAudio('ogg')],
  ['opus', 'Ogg', () => encodeAudio('opus')],
  ['webm', 'without a duration', () => encodeAudio('webm', '-live 1')],
  ['caf', 'PCM', () => encodeAudio('caf')],
  ['caf', 'ALAC', () => encodeAudio('caf', '-c:a alac -ar 44100')],
  ['amr', 'narrowband', () => encodeAmr('#!AMR\n', 7, 32)],
  ['amr', 'wideband', () => encodeAmr('#!AMR-WB\n', 8, 61)],
];

test.each(AUDIO_CASES)(
  'imports %s audio (%s) under a wrong extension',
  async (extension, _variant, createBytes) => {
    const { importer, pickFile, listStoredPaths, getErrorCodes } = await createFixture();
    const [note] = await importer.importFiles([pickFile('Site visit 2.1.PDF', createBytes())]);

    expect(getErrorCodes()).toEqual([]);
    expect(note).toMatchObject({ title: 'Site visit 2.1', status: 'local', audio: { extension } });
    expect(Math.abs(note.durationMs - DURATION_MS)).toBeLessThanOrEqual(110);
    expect(listStoredPaths()).toEqual([getMediaPath(note.id, note.audio)]);
  },
);

test.each([
  ['board.mp3', PNG_BYTES, 'image', 'board.png', ''],
  ['offer', PDF_BYTES, 'pdf', 'offer.pdf', ''],
  ['terms.DOC', DOCX_BYTES, 'doc', 'terms.docx', ''],
  ['cars.txt', 'BMW for Zoë\r\nsecond line', 'text', 'cars.txt', 'BMW for Zoë\nsecond line'],
  ['plan.MD', '\ufeff# Plan', 'text', 'plan.md', '# Plan'],
  ['wide.txt', Buffer.from('\ufeffwide', 'utf16le'), 'text', 'wide.txt', 'wide'],
  ['slides', zipSync({ 'ppt/presentation.xml': strToU8('<p/>') }), 'doc', 'slides.pptx', ''],
  ['prices', zipSync({ 'xl/workbook.xml': strToU8('<w/>') }), 'doc', 'prices.xlsx', ''],
])('imports %s as a note with an attachment', async (pickedName, content, kind, fileName, body) => {
  const { importer, database, pickFile } = await createFixture();
  const [note] = await importer.importFiles([pickFile(pickedName, content)]);

  expect(note).toMatchObject({ audio: null, body });
  expect(database.getTable('attachments').getAll()).toMatchObject([{ noteId: note.id, kind, fileName }]);
});

test('names the cause of each refused file and imports the others', async () => {
  const { importer, pickFile, listStoredPaths, getErrorCodes } = await createFixture();
  const notes = await importer.importFiles([
    pickFile('empty.mp3', ''),
    pickFile('archive.docx', zipSync({ 'a.bin': new Uint8Array(9) })),
    pickFile('cut.m4a', encodeAudio('m4a').subarray(0, 2000)),
    pickFile('clip.m4a', encodeAudio('mp4', `${VIDEO_INPUT} -c:v libx264 -an`)),
    pickFile('page.mp3', '<!DOCTYPE html><title>Sign in</title>'),
    pickFile('legacy.txt', Buffer.from('café', 'latin1')),
    { uri: 'memory:missing', fileName: 'cloud.mp3', mime: null, sizeBytes: 9 },
    pickFile('good.png', PNG_BYTES),
  ]);

  expect(getErrorCodes()).toEqual([
    'import_empty',
    'import_unsupported',
    'import_damaged',
    'import_silent_video',
    'import_damaged',
    'text_encoding_unsupported',
    'import_unreadable',
  ]);
  expect(notes).toMatchObject([{ title: 'good' }]);
  expect(listStoredPaths()).toHaveLength(1);
});

function encodeImage(format) {
  const pixels = Uint8Array.from({ length: 96 * 96 * 3 }, (_, index) => (index * index) % 251);
  return sharp(pixels, { raw: { width: 96, height: 96, channels: 3 } })
    .toFormat(format)
    .toBuffer();
}

test.each([
  ...['jpeg', 'png', 'gif', 'webp', 'avif'].map((format) => [format, () => encodeImage(format)]),
  ...['flac', 'aiff', 'caf', 'webm', 'wma'].map((extension) => [extension, () => encodeAudio(extension)]),
  ['m4a', () => encodeAudio('mp4', '-movflags faststart')],
  ['pdf', () => Buffer.from(`%PDF-1.4\n%%EOF\n${'1 0 obj\nendobj\n'.repeat(9)}%%EOF\n`)],
  ['rtf', () => Buffer.from('{\\rtf1{\\b Agenda}\\par Agree the lease and the deposit}')],
  ['docx', () => DOCX_BYTES],
])('refuses a truncated %s file, and accepts the whole one', async (extension, createBytes) => {
  const { importer, pickFile, getErrorCodes } = await createFixture();
  const bytes = await createBytes();
  const trailer = Buffer.alloc(['aiff', 'webm'].includes(extension) ? 0 : 64);
  const notes = await importer.importFiles([
    pickFile(`truncated.${extension}`, bytes.subarray(0, Math.floor(bytes.length * 0.7))),
    pickFile(`whole.${extension}`, Buffer.concat([bytes, trailer])),
  ]);

  expect(getErrorCodes()).toEqual(['import_damaged']);
  expect(notes).toMatchObject([{ title: 'whole' }]);
});

test('imports subtitles as a transcript, whatever their name', async () => {
  const { importer, database, noteResults, pickFile } = await createFixture();
  const [{ id }] = await importer.importFiles([
    pickFile('call.txt', 'WEBVTT\n\n00:01.000 --> 00:02.500\n<v Ana>Hello.'),
  ]);

  expect(database.getTable('notes').get(id)).toMatchObject({
    audio: null,
    body: '',
    durationMs: 2500,
    transcriptVersion: 1,
  });
  expect(await noteResults.readTranscript(id)).toMatchObject([{ speaker: 'Ana', text: 'Hello.' }]);
});

test('refuses a file over the size limit or the free space before copying it', async () => {
  const { importer, files, pickFile, getErrorCodes } = await createFixture();
  const copyFromUri = jest.spyOn(files, 'copyFromUri');
  files.availableBytes = MAX_MEDIA_SIZE_BYTES - 1;
  const file = pickFile('long.wav', '');
  await importer.importFiles([
    { ...file, sizeBytes: MAX_MEDIA_SIZE_BYTES + 1 },
    { ...file, sizeBytes: MAX_MEDIA_SIZE_BYTES },
  ]);

  expect(getErrorCodes()).toEqual(['file_too_large', 'import_storage_full']);
  expect(copyFromUri).not.toHaveBeenCalled();
});

test('measures a long file in bounded reads', async () => {
  const { importer, files, pickFile } = await createFixture();
  const part = encodeAudio('mp3', '-q:a 2 -write_xing 0');
  const [partNote] = await importer.importFiles([pickFile('part.mp3', part)]);
  const read = jest.spyOn(files, 'readBytes');
  const [note] = await importer.importFiles([pickFile('long.mp3', Buffer.concat(Array(100).fill(part)))]);

  expect(note.durationMs).toBe(partNote.durationMs * 100);
  expect(Math.max(...read.mock.calls.map(([, range]) => range?.length ?? Infinity))).toBeLessThan(300_000);
});

test('removes the copy when the record cannot be saved', async () => {
  const { importer, database, pickFile, listStoredPaths } = await createFixture();
  jest.spyOn(database, 'runTransaction').mockRejectedValue(new Error('disk full'));

  expect(await importer.importFiles([pickFile('a.png', PNG_BYTES)])).toEqual([]);
  expect(listStoredPaths()).toEqual([]);
});

test('a truncated or corrupted file becomes a note or a named error, and leaves nothing else', async () => {
  const samples = AUDIO_CASES.map(([, , createBytes]) => createBytes());
  const mutations = fc.array(fc.tuple(fc.nat(120), fc.nat(255)), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(
      fc.nat(samples.length - 1),
      fc.nat(6000),
      mutations,
      async (sampleIndex, length, changes) => {
        const { importer, pickFile, listStoredPaths, getErrorCodes } = await createFixture();
        const bytes = Buffer.from(samples[sampleIndex].subarray(0, length));
        for (const [index, value] of changes) bytes[index] = value;
        const notes = await importer.importFiles([pickFile('sample', bytes)]);

        expect(listStoredPaths()).toHaveLength(notes.length);
        expect(getErrorCodes()).toEqual(
          notes.length === 1 ? [] : [expect.stringMatching(/^(import|text_encoding)_/)],
        );
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test('addAttachments keeps the valid files and names each refused one', async () => {
  const { context, database, pickFile, listStoredPaths } = await createFixture();
  const note = await storeNote(database);
  const parent = { noteId: note.id, atMs: 1200, scope: { userId: note.ownerId, orgId: null } };
  const pickedFiles = [
    pickFile('call.aac', encodeAudio('aac')),
    pickFile('../a:b.png', PNG_BYTES),
    pickFile('cut.pdf', '%PDF-1.4'),
  ];

  await expect(addAttachments(context, parent, pickedFiles)).rejects.toMatchObject({
    failures: [
      { fileName: 'call.aac', error: { code: 'import_not_attachable' } },
      { fileName: 'cut.pdf', error: { code: 'import_damaged' } },
    ],
  });
  expect(database.getTable('attachments').getAll()).toMatchObject([{ fileName: 'a b.png', atMs: 1200 }]);
  expect(listStoredPaths()).toHaveLength(1);
});
