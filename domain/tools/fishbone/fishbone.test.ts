import { createScenario } from "@/dev/data/toolScenario";
import { createToolDriver } from "@/test/support/toolDriver";

import { fishboneDefinition } from "./fishboneDefinition";

test("cause ids are not part of the hash", () => {
  const { problem, causes } = fishboneDefinition.sampleInputs;
  const getHashSource = (changedCauses) =>
    createScenario(fishboneDefinition, {
      problem,
      causes: changedCauses,
    }).createRun("").hashSource;

  expect(
    getHashSource(
      causes.map((cause) => ({ ...cause, id: `other-${cause.id}` })),
    ),
  ).toBe(getHashSource(causes));
});

test("rejects a cause of 121 characters", () => {
  const causes = [{ id: "long", category: "Man", text: "x".repeat(121) }];

  expect(
    createToolDriver(fishboneDefinition).parseDraft({ causes }).errors,
  ).toEqual({ long: "Shorten this cause to 120 characters." });
});
