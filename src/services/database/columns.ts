import * as v from 'valibot';

export const booleanColumn = v.pipe(
  v.number(),
  v.transform((value) => value === 1),
);

/** Returns `null` when `value` does not satisfy `schema`. */
export function parseOrNull<Schema extends v.GenericSchema>(
  schema: Schema,
  value: unknown,
): v.InferOutput<Schema> | null {
  const result = v.safeParse(schema, value);
  return result.success ? result.output : null;
}
