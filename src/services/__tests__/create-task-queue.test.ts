import { createTaskQueue } from '../create-task-queue';

it('starts a task only after the previous one ends', async () => {
  const enqueue = createTaskQueue();
  const events: string[] = [];

  enqueue(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    events.push('first');
  });
  await enqueue(async () => void events.push('second'));

  expect(events).toEqual(['first', 'second']);
});

it('rejects only the task that fails', async () => {
  const enqueue = createTaskQueue();

  const results = await Promise.allSettled([
    enqueue(() => Promise.reject(new Error('Task failed'))),
    enqueue(() => Promise.resolve()),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
