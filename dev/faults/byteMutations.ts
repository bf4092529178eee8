import fc from 'fast-check';

/** Copies of `original` in which up to four ranges are deleted, replaced or given one of `tokens`. */
export function mutateBytes(original: Uint8Array, tokens: string[] = []): fc.Arbitrary<Buffer> {
  const insertions = tokens.map((token) => Buffer.from(token));
  const edit = fc.record({
    // fast-check's bias towards small numbers would put most edits in the header.
    index: fc.noBias(fc.nat(original.length)),
    deletedCount: fc.oneof(fc.nat(4), fc.nat(4), fc.nat(4), fc.nat(original.length)),
    insertion: fc.oneof(
      fc.uint8Array({ maxLength: 4 }),
      fc.constantFrom(Buffer.alloc(0), ...insertions),
    ),
  });
  return fc
    .array(edit, { maxLength: 4 })
    .map((edits) =>
      edits.reduce(
        (bytes: Buffer, { index, deletedCount, insertion }) =>
          Buffer.concat([
            bytes.subarray(0, index),
            insertion,
            bytes.subarray(index + deletedCount),
          ]),
        Buffer.from(original),
      ),
    );
}
