import { InferenceSession } from 'onnxruntime-node';

// Parallelism comes from one worker per core; threads inside one small operator gain nothing.
const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 1,
  interOpNumThreads: 1,
  // The arena never returns memory, and keeps the weights both unpacked and packed.
  enableCpuMemArena: false,
  // Shapes differ in every run, so a cached allocation plan is never reused.
  enableMemPattern: false,
  logSeverityLevel: 3,
};

export function createSession(model: Uint8Array): Promise<InferenceSession> {
  return InferenceSession.create(model, SESSION_OPTIONS);
}

export function getFloatOutput(outputs: InferenceSession.ReturnType, name: string): Float32Array {
  const data = outputs[name]?.data;
  if (!(data instanceof Float32Array)) throw new Error(`Model output "${name}" is not a float32 tensor`);
  return data;
}
