jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
// react-native-draggable-flatlist uses the deprecated InteractionManager.
jest.mock("react-native/Libraries/Utilities/warnOnce", () => ({
  __esModule: true,
  default: (key, message) =>
    key !== "interaction-manager-deprecated" && console.warn(message),
}));

jest.useFakeTimers();

beforeEach(() => {
  jest.setSystemTime(new Date(2027, 0, 9, 12));
  jest.spyOn(console, "warn").mockClear();
  jest.spyOn(console, "error").mockClear();
});

afterEach(() => {
  jest.clearAllTimers();
  expect(console.warn).not.toHaveBeenCalled();
  expect(console.error).not.toHaveBeenCalled();
});
