import { Tensor } from 'onnxruntime-node';
import { HEAD_COUNT, HEAD_SIZE, LAYER_INDEXES } from './layerBuilder';

const HEADS_PER_ENTRY = 2 * LAYER_INDEXES.length * HEAD_COUNT;
const ENTRY_SIZE = HEADS_PER_ENTRY * HEAD_SIZE;

/**
 * One entry for each token that a beam has fed: its self-attention keys and values in every layer. It is append-only,
 * because V8 answers every few megabytes of new tensors with a full garbage collection.
 */
export class AttentionCache {
  private length: number;

  constructor(private values = new Float32Array(0)) {
    this.length = values.length;
  }

  get entryCount(): number {
    return this.length / ENTRY_SIZE;
  }

  appendEntries(entries: Float32Array): void {
    const { values, length } = this;
    this.length += entries.length;
    if (this.length > values.length) {
      this.values = new Float32Array(2 * this.length);
      this.values.set(values);
    }
    this.values.set(entries, length);
  }

  createCopy(): AttentionCache {
    return new AttentionCache(this.values.slice(0, this.length));
  }

  toTensor(): Tensor {
    return new Tensor(this.values.subarray(0, this.length), [this.entryCount, HEADS_PER_ENTRY, HEAD_SIZE]);
  }
}
