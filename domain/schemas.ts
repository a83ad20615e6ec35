import {
  array,
  boolean,
  mixed,
  number,
  object,
  string,
  type InferType,
  type MixedSchema,
  type Schema,
} from "yup";

/** Building blocks for the schemas from which stored types are inferred. */
export const textSchema = string().defined();
export const booleanSchema = boolean().required();
export const numberSchema = number().required();
export const nullableNumberSchema = number().nullable().defined();

/** A type guard, because yup's per-element validation is slow on 1,000 values. */
export const numberArraySchema = mixed(
  (value): value is number[] =>
    Array.isArray(value) && value.every(Number.isFinite),
).required();

export const numberGridSchema = array(numberArraySchema).required();

export const textGridSchema = array(
  mixed(
    (value): value is string[] =>
      Array.isArray(value) && value.every((cell) => typeof cell === "string"),
  ).required(),
).required();

export function createEnumSchema<const Value extends string | number>(
  values: readonly Value[],
): MixedSchema<Value> {
  return mixed<Value>().oneOf(values).required();
}

/** Accepts a value that matches any of `schemas`. */
export function createUnionSchema<Schemas extends Schema<object>[]>(
  ...schemas: Schemas
): Schema<InferType<Schemas[number]>> {
  return mixed((value): value is InferType<Schemas[number]> =>
    schemas.some((schema) => schema.isValidSync(value, { strict: true })),
  ).required();
}

/** Returns a function that throws a ValidationError unless its argument matches `schema`. */
export function createValidator<Value>(
  schema: Schema<Value>,
): (value: unknown) => Value {
  return (value) => schema.defined().validateSync(value, { strict: true });
}

const validatePayloadKeys = createValidator(
  object({ inputs: mixed().required(), outputs: mixed().required() }),
);

export function createPayloadValidator<Inputs, Outputs>(
  inputsSchema: Schema<Inputs>,
  outputsSchema: Schema<Outputs>,
): (payload: unknown) => { inputs: Inputs; outputs: Outputs } {
  const validateInputs = createValidator(inputsSchema);
  const validateOutputs = createValidator(outputsSchema);
  return (payload) => {
    const { inputs, outputs } = validatePayloadKeys(payload);
    return {
      inputs: validateInputs(inputs),
      outputs: validateOutputs(outputs),
    };
  };
}
