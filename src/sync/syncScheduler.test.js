import { createSyncScheduler } from './syncScheduler.js';

let attemptTimes;
let isServerUp;
let scheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  attemptTimes = [];
  isServerUp = false;
  scheduler = createSyncScheduler(async () => {
    attemptTimes.push(Date.now() / 1000);
    return isServerUp;
  });
  scheduler.setRetriesEnabled(true);
});
afterEach(() => jest.useRealTimers());

test('retries after 5, 30 and 120 seconds, then every 120', async () => {
  await scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(400_000);
  expect(attemptTimes).toEqual([0, 5, 35, 155, 275, 395]);
});

test('a success restarts the schedule', async () => {
  await scheduler.requestSync();
  isServerUp = true;
  await jest.advanceTimersByTimeAsync(100_000);
  isServerUp = false;
  await scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(attemptTimes).toEqual([0, 5, 100, 105]);
});

test('a failure between two retries does not postpone the next', async () => {
  await scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(2_000);
  await scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(40_000);
  expect(attemptTimes).toEqual([0, 2, 5, 35]);
});

test('requests made during a sync share one further sync', async () => {
  isServerUp = true;
  await Promise.all(Array.from({ length: 10 }, scheduler.requestSync));
  expect(attemptTimes).toHaveLength(2);
});

test('disabling retries cancels the pending one', async () => {
  await scheduler.requestSync();
  scheduler.setRetriesEnabled(false);
  expect(jest.getTimerCount()).toBe(0);
});
