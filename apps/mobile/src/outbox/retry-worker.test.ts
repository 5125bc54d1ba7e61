import { createNetworkError } from '../api/api-error';
import { createRetryWorker, MAX_RETRY_DELAY_MS } from './retry-worker';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('shares one run between concurrent callers', async () => {
  const task = jest.fn().mockResolvedValue(undefined);
  const worker = createRetryWorker(task);

  await Promise.all([worker.run(), worker.run()]);

  expect(task).toHaveBeenCalledTimes(1);
});

it('ends the backoff when the device clock is set back', async () => {
  const task = jest.fn().mockRejectedValue(createNetworkError('offline'));
  const worker = createRetryWorker(task);
  await worker.run();

  jest.setSystemTime(Date.now() - 1);
  await worker.runIfDue();

  expect(task).toHaveBeenCalledTimes(2);
});

it('logs an error that is not a failed request', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('database or disk is full');

  await createRetryWorker(() => Promise.reject(error)).run();

  expect(logError).toHaveBeenCalledWith('task failed: failureCount=1', error);
});

it('retries after an error that is not a failed request', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const task = jest.fn().mockRejectedValue(new Error('database or disk is full'));
  const worker = createRetryWorker(task);
  await worker.run();

  jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
  await worker.runIfDue();

  expect(task).toHaveBeenCalledTimes(2);
});

it('does not log a failed request', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();

  await createRetryWorker(() => Promise.reject(createNetworkError('offline'))).run();

  expect(logError).not.toHaveBeenCalled();
});
