export interface FishboneBranch {
  label: string;
  causes: string[];
}

export interface FishboneChart {
  kind: "fishbone";
  problem: string;
  /** Six branches, drawn in pairs on opposite sides of the spine. */
  branches: FishboneBranch[];
}
