import type { z } from 'zod';

export const RECORD_FORMAT_VERSION = 1;

export class RecordNotFoundError extends Error {
  constructor(key: string) {
    super(`No record is stored under key ${key}`);
  }
}

export class UnreadableRecordError extends Error {
  constructor(key: string, cause: unknown) {
    super(`The record under key ${key} is invalid`, { cause });
  }
}

/** Validates before writing, so that the app never stores a record that it cannot read. */
export function serializeRecord<T extends object>(record: T, schema: z.ZodType<T>): string {
  return JSON.stringify({ formatVersion: RECORD_FORMAT_VERSION, ...schema.parse(record) });
}

export function parseRecord<T>(key: string, json: string, schema: z.ZodType<T>): T {
  try {
    const stored = JSON.parse(json) as { formatVersion?: unknown };
    if (stored.formatVersion !== RECORD_FORMAT_VERSION) {
      throw new RangeError(
        `formatVersion (${stored.formatVersion}) must be ${RECORD_FORMAT_VERSION}`,
      );
    }
    return schema.parse(stored);
  } catch (cause) {
    throw new UnreadableRecordError(key, cause);
  }
}
