import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const CASE_DIRECTORY = path.join(__dirname, "../fixtures/reference");

export const REFERENCE_CASES = readdirSync(CASE_DIRECTORY).flatMap((fileName) =>
  JSON.parse(readFileSync(path.join(CASE_DIRECTORY, fileName), "utf8")),
);

export function getReferenceInputs(id) {
  return REFERENCE_CASES.find((referenceCase) => referenceCase.id === id)
    .inputs;
}
