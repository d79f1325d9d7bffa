import * as v from 'valibot';

export interface ParsedData<T> {
  value: T;
  /** False when invalid entries were dropped; the stored text is then backed up. */
  isComplete: boolean;
}

/** One storage key, holding `{ version, data }` as JSON. */
export interface RecordDefinition<T> {
  key: string;
  version: number;
  defaultValue: T;
  /** Validates `data`. Returns null when none of it is usable. */
  parseData(data: unknown): ParsedData<T> | null;
}

/** Returns a parser for a value that is valid as a whole or not at all. */
export function createValueParser<T>(
  schema: v.GenericSchema<unknown, T>,
): RecordDefinition<T>['parseData'] {
  return (data) => {
    const result = v.safeParse(schema, data);
    return result.success ? { value: result.output, isComplete: true } : null;
  };
}

/**
 * Returns a parser for an array in which an invalid entry drops only itself. With `getKey`, an
 * entry that repeats the key of an earlier one is invalid.
 */
export function createListParser<T>(
  entrySchema: v.GenericSchema<unknown, T>,
  getKey?: (entry: T) => string,
): RecordDefinition<T[]>['parseData'] {
  return (data) => {
    if (!Array.isArray(data)) return null;
    const entriesByKey = new Map<string | number, T>();
    data.forEach((entry, index) => {
      const result = v.safeParse(entrySchema, entry);
      if (!result.success) return;
      const key = getKey?.(result.output) ?? index;
      if (!entriesByKey.has(key)) entriesByKey.set(key, result.output);
    });
    return { value: [...entriesByKey.values()], isComplete: entriesByKey.size === data.length };
  };
}

export function encodeRecord<T>(definition: RecordDefinition<T>, value: T): string {
  return JSON.stringify({ version: definition.version, data: value });
}

/** Returns null for malformed JSON, another format version, or unusable data. */
export function decodeRecord<T>(
  definition: RecordDefinition<T>,
  text: string,
): ParsedData<T> | null {
  try {
    const envelope: { version?: unknown; data?: unknown } | null = JSON.parse(text);
    return envelope?.version === definition.version ? definition.parseData(envelope.data) : null;
  } catch {
    return null;
  }
}
