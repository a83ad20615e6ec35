import type { KeyValueStorage } from "./keyValueStorage";

const SCHEMA_VERSION = 1;

export type ReadResult<Value> =
  | { status: "ok"; value: Value }
  | { status: "absent" }
  | { status: "unreadable" };

interface RecordDescriptor<Value> {
  key: string;
  /** Throws unless `value` has the record's shape. */
  validate: (value: unknown) => Value;
}

export function encodeRecord(value: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...value });
}

/** Malformed JSON, another `schemaVersion` and a wrong shape are all "unreadable". */
export function decodeRecord<Value>(
  text: string | null,
  validate: (value: unknown) => Value,
): ReadResult<Value> {
  if (text === null) return { status: "absent" };
  try {
    const { schemaVersion, ...fields }: Record<string, unknown> =
      JSON.parse(text);
    return schemaVersion === SCHEMA_VERSION
      ? { status: "ok", value: validate(fields) }
      : { status: "unreadable" };
  } catch {
    return { status: "unreadable" };
  }
}

/** Never rejects: a storage error is "unreadable". */
export async function readRecord<Value>(
  storage: KeyValueStorage,
  { key, validate }: RecordDescriptor<Value>,
): Promise<ReadResult<Value>> {
  try {
    return decodeRecord(await storage.getItem(key), validate);
  } catch {
    return { status: "unreadable" };
  }
}

/** Applies `update` to the stored value, or to `initialValue` when there is none. Never overwrites an unreadable record. */
export async function updateRecord<Value extends object>(
  storage: KeyValueStorage,
  record: RecordDescriptor<Value>,
  initialValue: Value,
  update: (value: Value) => Value,
): Promise<void> {
  const result = await readRecord(storage, record);
  if (result.status === "unreadable")
    throw new Error(`Cannot update unreadable record "${record.key}"`);
  await storage.setItem(
    record.key,
    encodeRecord(update(result.status === "ok" ? result.value : initialValue)),
  );
}
