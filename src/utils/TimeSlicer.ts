import { splitIntoBatches } from '@cuemark/domain';
import { yieldToEventLoop } from './yieldToEventLoop';

const TIME_SLICE_MS = 12;

/** Divides one long computation, including its nested loops, into tasks that are shorter than a frame. */
export class TimeSlicer {
  private sliceStartTime = performance.now();

  isYieldDue(): boolean {
    return performance.now() - this.sliceStartTime >= TIME_SLICE_MS;
  }

  async yieldIfDue(): Promise<void> {
    if (!this.isYieldDue()) return;
    await yieldToEventLoop();
    this.sliceStartTime = performance.now();
  }

  /** Reads the clock once per `batchSize` items. */
  async visitItems<Item>(
    items: readonly Item[],
    batchSize: number,
    visitItem: (item: Item) => void,
  ): Promise<void> {
    for (const batch of splitIntoBatches(items, batchSize)) {
      for (const item of batch) visitItem(item);
      await this.yieldIfDue();
    }
  }
}
