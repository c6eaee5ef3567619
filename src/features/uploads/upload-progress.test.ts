import { UploadProgress } from './upload-progress';

/** Each sample is a time in milliseconds and a count of sent bytes, out of 1,000. */
function recordSamples(...samples) {
  let nowMs = 0;
  const progress = new UploadProgress({ getNowMs: () => nowMs }, 1_000);
  for (const [timeMs, byteCount] of samples) {
    nowMs = timeMs;
    progress.recordSentBytes(byteCount);
  }
  return progress;
}

test('remainingMs follows the mean rate', () => {
  expect(recordSamples([0, 0], [4_000, 250]).remainingMs).toBe(12_000);
});

test('remainingMs is null during the first 2 s', () => {
  expect(recordSamples([0, 0], [1_999, 250]).remainingMs).toBeNull();
});

test('bytes that a resumed upload skips do not count towards the rate', () => {
  expect(recordSamples([0, 500], [4_000, 750]).remainingMs).toBe(4_000);
});

test('a sample within 500 ms of the last update is ignored', () => {
  expect(recordSamples([0, 100], [499, 200]).percent).toBe(10);
});

test('the last byte is never throttled', () => {
  expect(recordSamples([0, 100], [1, 1_000]).percent).toBe(100);
});
