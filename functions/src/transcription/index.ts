export type { AudioSource } from './audio/ffmpeg';
export { createTranscriptionEngine, type TranscriptionEngine } from './engine';
export { readTranscriptionOptions } from './options';
export { planSpans } from './spans/planSpans';
export { type Span, type SpanCheckpoint, spanCheckpointSchema } from './spans/spanCheckpoint';
export { TranscriptionError, type TranscriptionErrorCode } from './transcriptionError';
