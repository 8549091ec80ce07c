import {mapInChunks} from './mapInChunks';

test('reports progress after each full chunk', async () => {
  const onProgress = jest.fn();
  const results = await mapInChunks([1, 2, 3, 4, 5], number => number * 2, {
    chunkSize: 2,
    onProgress,
  });
  expect(results).toEqual([2, 4, 6, 8, 10]);
  expect(onProgress.mock.calls).toEqual([[0.4], [0.8]]);
});

test('lets a waiting timer run between chunks', async () => {
  const events = [];
  setTimeout(() => events.push('timer'), 0);
  await mapInChunks(['first', 'second'], item => events.push(item), {
    chunkSize: 1,
    onProgress: () => {},
  });
  expect(events).toEqual(['first', 'timer', 'second']);
});
