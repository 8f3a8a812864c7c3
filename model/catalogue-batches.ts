/** Lets the event loop handle touches and timers before the caller continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `callback` on consecutive slices of `items`, yielding to the event loop between them. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  batchSize: number,
  callback: (batch: Item[], startIndex: number) => void | Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    if (startIndex > 0) await yieldToEventLoop();
    await callback(items.slice(startIndex, startIndex + batchSize), startIndex);
  }
}
