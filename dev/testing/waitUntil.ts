import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `readValue` and returns its first truthy result. `description` completes "waiting until". */
export async function waitUntil<Value>(
  description: string,
  readValue: () => Value | Promise<Value>,
  { timeoutMs = 90_000, intervalMs = 50 } = {},
): Promise<NonNullable<Value>> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await readValue();
    if (value) return value;
    await sleep(intervalMs);
  }
  throw new Error(
    `timed out after ${timeoutMs} ms waiting until ${description}`,
  );
}
