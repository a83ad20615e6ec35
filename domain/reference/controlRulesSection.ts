import type { ChecksSection } from "@/domain/report/report";

export const CONTROL_RULES_SECTION: ChecksSection = {
  kind: "checks",
  title: "Out-of-control rules",
  checks: [
    {
      tone: "danger",
      title: "R1: a point beyond a limit",
      detail: "A point exactly on a limit is not flagged.",
    },
    {
      tone: "danger",
      title: "R2: 8 in a row on one side of the centre line",
      detail:
        "The 8th and each later point are flagged. A point on the line ends the run.",
    },
    {
      tone: "danger",
      title: "R3: 6 in a row steadily rising or falling",
      detail:
        "The 6th and each later point are flagged. Two equal points end the trend.",
    },
  ],
};
