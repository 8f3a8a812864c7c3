/** Short enough that a touch or a frame never waits long, even with one more batch added. */
const TIME_SLICE_MS = 20;

let sliceStartTime = 0;

/** Lets the event loop run if the current time slice is used up. */
export async function yieldIfDue(): Promise<void> {
  if (Math.abs(Date.now() - sliceStartTime) < TIME_SLICE_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  sliceStartTime = Date.now();
}

/** Calls `callback` on consecutive slices of `items`, yielding to the event loop between them. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  batchSize: number,
  callback: (batch: Item[]) => void | Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    await yieldIfDue();
    await callback(items.slice(startIndex, startIndex + batchSize));
  }
}
