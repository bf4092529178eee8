import { createSerialExecutor } from '@core/serialExecutor';

import type { JsonDocument } from './jsonDocument';

/** A document with an in-memory copy, which changes only after the write has succeeded. */
export interface PersistedValue<Value> {
  get(): Value;
  /** Updates run in call order. Returning the same value skips the write. */
  update(computeValue: (current: Value) => Value): Promise<Value>;
}

export async function loadPersistedValue<Value>(
  document: JsonDocument<Value>,
  defaultValue: Value,
): Promise<PersistedValue<Value>> {
  const runSerially = createSerialExecutor();
  let value = (await document.read()) ?? defaultValue;
  return {
    get: () => value,
    update: (computeValue) =>
      runSerially(async () => {
        const nextValue = computeValue(value);
        if (nextValue !== value) await document.write(nextValue);
        value = nextValue;
        return value;
      }),
  };
}
