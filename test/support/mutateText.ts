import fc from 'fast-check';

const INSERTIONS = [
  ...'",;\n\0[]{}-0139',
  '',
  'null',
  '""',
  '1e99',
  '__proto__',
  '🌿',
];

/** Generates copies of `text` with a few spans replaced. Half of the edits change one digit, which keeps the syntax valid. */
export function mutateText(text: string): fc.Arbitrary<string> {
  const digitIndexes = [...text.matchAll(/\d/g)].map(match => match.index);
  const digitEdit = fc.record({
    index: fc.constantFrom(...digitIndexes),
    deleteCount: fc.constant(1),
    insertion: fc.nat(9).map(String),
  });
  const spanEdit = fc.record({
    index: fc.nat(text.length),
    deleteCount: fc.nat(20),
    insertion: fc.constantFrom(...INSERTIONS),
  });
  return fc
    .array(fc.oneof(digitEdit, spanEdit), { minLength: 1, maxLength: 3 })
    .map(edits =>
      edits.reduce(
        (result, { index, deleteCount, insertion }) =>
          result.slice(0, index) +
          insertion +
          result.slice(index + deleteCount),
        text,
      ),
    );
}
