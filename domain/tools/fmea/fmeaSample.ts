import type { FmeaInputs } from "./fmeaSchemas";

export const FMEA_SAMPLE_INPUTS: FmeaInputs = {
  rows: [
    {
      mode: "Seal fitted twisted",
      effect: "The pump leaks in use",
      cause: "It is pressed in without a guide",
      severity: 8,
      occurrence: 5,
      detection: 4,
    },
    {
      mode: "Earth wire left loose",
      effect: "Risk of electric shock",
      cause: "The screw is not torqued",
      severity: 9,
      occurrence: 2,
      detection: 2,
    },
    {
      mode: "Impeller out of balance",
      effect: "The pump is noisy",
      cause: "Flash is left after moulding",
      severity: 5,
      occurrence: 4,
      detection: 4,
    },
    {
      mode: "Label crooked",
      effect: "It looks careless",
      cause: "It is applied by hand",
      severity: 2,
      occurrence: 5,
      detection: 3,
    },
  ],
};
