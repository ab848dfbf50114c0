import { vi } from 'vitest';

/** Polls until `getValue` gives a truthy value. */
export function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
): ReturnType<typeof vi.waitUntil<Value>> {
  return vi.waitUntil(getValue, { timeout: 30_000, interval: 20 });
}
