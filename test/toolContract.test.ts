import * as fc from "fast-check";

import { INPUT_GENERATORS } from "@/dev/data/inputGenerators";

import { createToolDriver, findUnstorableNumbers } from "./support/toolDriver";

const roundTripJson = (value) => JSON.parse(JSON.stringify(value));

describe.each(Object.entries(INPUT_GENERATORS))(
  "%s",
  (_toolId, { definition, generateInputs, runSample }) => {
    const inputsArbitrary = fc
      .tuple(
        fc.constantFrom("smallest", "typical", "largest"),
        fc.integer({ min: 1 }),
      )
      .map(([size, seed]) => generateInputs(size, seed));

    function checkInputs(assertion) {
      fc.assert(fc.property(inputsArbitrary, assertion), {
        numRuns: 25,
        examples: [[definition.sampleInputs]],
      });
    }

    test.each([".", ","])(
      "parseDraft inverts formatDraft with decimal mark %s",
      (decimalMark) => {
        checkInputs((inputs) => {
          expect(
            definition.parseDraft(
              definition.formatDraft(inputs, decimalMark),
              decimalMark,
            ),
          ).toEqual({ status: "ok", inputs });
        });
      },
    );

    test("outputs contain no NaN, infinity or -0", () => {
      checkInputs((inputs) => {
        expect(
          findUnstorableNumbers(definition.calculateOutputs(inputs)),
        ).toEqual([]);
      });
    });

    test("a payload validates after a JSON round trip", () => {
      checkInputs((inputs) => {
        const payload = {
          inputs,
          outputs: definition.calculateOutputs(inputs),
        };

        expect(definition.validatePayload(roundTripJson(payload))).toEqual(
          payload,
        );
      });
    });

    test("a draft validates after a JSON round trip", () => {
      checkInputs((inputs) => {
        const draft = definition.formatDraft(inputs, ".");

        expect(definition.validateDraft(roundTripJson(draft))).toEqual(draft);
      });
    });

    test("shared text contains no unformatted value", () => {
      checkInputs((inputs) => {
        expect(createToolDriver(definition).buildText(inputs)).not.toMatch(
          /NaN|Infinity|undefined|\bnull\b(?! hyp)|\[object/,
        );
      });
    });

    test("parseDraft rejects the empty draft", () => {
      expect(definition.parseDraft(definition.emptyDraft, ".").status).toBe(
        "invalid",
      );
    });

    test("validatePayload rejects another shape", () => {
      expect(() =>
        definition.validatePayload({ inputs: {}, outputs: {} }),
      ).toThrow();
    });

    test("the sample run is marked as a sample", () => {
      expect(runSample().isSample).toBe(true);
    });
  },
);
