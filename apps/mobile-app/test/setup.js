import "react-native-gesture-handler/jestSetup";
import "./native-modules";
import "@/lib/i18n/i18n";

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock")
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock")
);

// Jest lays nothing out, so a list is told that it is 900 points high with rows of 100.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measure = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout"
    ),
    measureParentSize: measure(900),
    measureFirstChildLayout: measure(900),
    measureItemLayout: measure(100),
  };
});
