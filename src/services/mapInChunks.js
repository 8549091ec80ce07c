function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Resolves `items.map(mapItem)`, and lets the interface render after every
 * `chunkSize` items. `onProgress` receives the finished fraction, 0 to 1.
 */
export async function mapInChunks(items, mapItem, {chunkSize, onProgress}) {
  const results = [];
  for (let index = 0; index < items.length; index += 1) {
    if (index > 0 && index % chunkSize === 0) {
      onProgress(index / items.length);
      await yieldToEventLoop();
    }
    results.push(mapItem(items[index], index));
  }
  return results;
}
