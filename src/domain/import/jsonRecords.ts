import * as v from 'valibot';

/** Converts each item that matches `schema`, and counts the others. */
export function convertJsonRecords<Schema extends v.GenericSchema, Result>(
  items: readonly unknown[],
  schema: Schema,
  convertRecord: (record: v.InferOutput<Schema>, rowNumber: number) => Result[],
): { results: Result[]; unreadableCount: number } {
  let unreadableCount = 0;
  const results = items.flatMap((item, index) => {
    const parsed = v.safeParse(schema, item);
    if (parsed.success) {
      return convertRecord(parsed.output, index + 1);
    }
    unreadableCount += 1;
    return [];
  });
  return { results, unreadableCount };
}
