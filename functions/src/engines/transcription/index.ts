export { createTranscriptionEngine, type TranscriptionEngine } from './engine';
export { readTranscriptionOptions } from './options';
export { planSpans } from './spans/planSpans';
export { spanCheckpointSchema } from './spans/spanCheckpoint';
export { TranscriptionError } from './transcriptionError';
