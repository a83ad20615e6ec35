import { buildProEntries } from "@/dev/data/storedEntries";

import { fillFields, launchApp, pressControls } from "../support/appDriver";

const mockOnRender = jest.fn();

jest.mock("@/components/forms/Input", () => {
  const { Profiler } = jest.requireActual("react");
  const { Input } = jest.requireActual("@/components/forms/Input");
  return {
    Input: (props) => (
      <Profiler id={props.label} onRender={mockOnRender}>
        <Input {...props} />
      </Profiler>
    ),
  };
});

test.each([
  ["X-bar R", "Subgroup 2", "value 3"],
  ["Gage R&R", "Part 4", "trial 1"],
  ["Pareto", "Row 3", "count"],
])(
  "typing in the %s grid re-renders only %s",
  async (toolName, rowName, columnName) => {
    await launchApp(buildProEntries());
    await pressControls(toolName, "Use sample data");
    mockOnRender.mockClear();

    fillFields({ [`${rowName}, ${columnName}`]: "21" });

    const renderedCells = mockOnRender.mock.calls
      .map(([label]) => label)
      .filter((label) => label.includes(", "));
    expect(new Set(renderedCells.map((label) => label.split(", ")[0]))).toEqual(
      new Set([rowName]),
    );
  },
);
