import pWaitFor from 'p-wait-for';

/** Polls `readValue` and returns its first truthy result. `description` completes "waiting until". */
export async function waitUntil<Value>(
  description: string,
  readValue: () => Value | Promise<Value>,
  { timeoutMs = 90_000, intervalMs = 50 } = {},
): Promise<NonNullable<Value>> {
  let value: Value | undefined;
  await pWaitFor(async () => Boolean((value = await readValue())), {
    interval: intervalMs,
    timeout: {
      milliseconds: timeoutMs,
      message: `timed out after ${timeoutMs} ms waiting until ${description}`,
    },
  });
  return value!;
}
