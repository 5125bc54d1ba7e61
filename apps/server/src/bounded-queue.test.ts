import { expect, it, vi } from 'vitest';
import { createBoundedQueue } from './bounded-queue.ts';

function createQueue() {
  return createBoundedQueue({ name: 'test', concurrency: 1, maxQueuedCount: 1 });
}

it('starts a queued task after the running one ends', async () => {
  const queue = createQueue();
  const steps: string[] = [];
  async function runTask(name: string) {
    steps.push(`start ${name}`);
    await new Promise(setImmediate);
    steps.push(`end ${name}`);
  }

  await Promise.all([queue.run(() => runTask('first')), queue.run(() => runTask('second'))]);

  expect(steps).toEqual(['start first', 'end first', 'start second', 'end second']);
});

it('refuses a task with a retry delay while it is full', async () => {
  const queue = createQueue();

  const results = await Promise.allSettled([queue.run(vi.fn()), queue.run(vi.fn()), queue.run(vi.fn())]);

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { status: 'fulfilled' },
    { reason: { errorCode: 'service_unavailable', retryAfterSeconds: 5 } },
  ]);
});

it('regains the capacity of failed tasks', async () => {
  const queue = createQueue();
  const failTask = () => Promise.reject(new Error('task failed'));
  await Promise.allSettled([queue.run(failTask), queue.run(failTask)]);

  expect(await queue.run(async () => 'result')).toBe('result');
});
