import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { ErrorBoundary } from "./ErrorBoundary";

test("mounts its children again after a render error", () => {
  jest.mocked(console.error).mockImplementationOnce(() => undefined);
  const Child = jest.fn(() => {
    throw new Error("Injected render failure");
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  jest.mocked(console.error).mockClear();

  Child.mockImplementation(() => <Text>Home</Text>);
  fireEvent.press(screen.getByLabelText("Back to Home"));

  expect(screen.getByText("Home")).toBeOnTheScreen();
});
