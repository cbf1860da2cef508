const POLL_INTERVAL_MS = 5;

/** Polls on the real clock until `isDone` returns true. */
export async function waitUntil(
  isDone: () => boolean | Promise<boolean>,
  timeoutMs = 10_000,
): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`the condition stayed false for ${timeoutMs} ms: ${isDone}`);
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
