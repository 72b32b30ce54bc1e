import {attempt, isError} from 'lodash-es';
import {Allow, parse as parsePartialJson} from 'partial-json';
import {z} from 'zod';

export interface Salvaged<Value> {
  value: Value;
  /** False when anything had to be dropped. */
  isComplete: boolean;
}

type Fields = Record<string, unknown>;

const fieldsSchema = z.record(z.string(), z.unknown());

/** Parses `text`; of truncated JSON, returns the values that were written whole. */
export function salvageJson(text: string): Salvaged<unknown> {
  const value: unknown = attempt(JSON.parse, text);
  if (!isError(value)) {
    return {value, isComplete: true};
  }
  const partialValue: unknown = attempt(
    parsePartialJson,
    text,
    Allow.COLLECTION,
  );
  return {value: isError(partialValue) ? {} : partialValue, isComplete: false};
}

/** Validates each field of `input` on its own, and each record of an array on its own. */
export function salvageFields(
  schema: z.ZodObject,
  input: unknown,
): Salvaged<Fields> {
  const {data: inputFields} = fieldsSchema.safeParse(input);
  const value: Fields = {};
  let isComplete = inputFields !== undefined;

  for (const [name, fieldSchema] of Object.entries(schema.shape)) {
    const field = inputFields?.[name];
    const result = z.safeParse(fieldSchema, field);
    if (result.success) {
      value[name] = result.data;
      continue;
    }
    isComplete = false;
    if (fieldSchema instanceof z.ZodArray && Array.isArray(field)) {
      const validRecords = field.filter(
        record => z.safeParse(fieldSchema.element, record).success,
      );
      value[name] = fieldSchema.safeParse(validRecords).data ?? [];
    }
  }
  return {value, isComplete};
}
