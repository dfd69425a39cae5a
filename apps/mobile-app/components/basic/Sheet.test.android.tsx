import { act, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { DeviceEventEmitter } from "react-native";
import { PortalHost } from "@/components/ui/Portal.component";
import { Sheet } from "./Sheet.component";

let mockFocused = true;
jest.mock("expo-router", () => ({ useIsFocused: () => mockFocused }));

function Example() {
  const [open, setOpen] = useState(true);
  return (
    <PortalHost>
      <Sheet
        open={open}
        title="Choose an outcome"
        onClose={() => setOpen(false)}
      />
    </PortalHost>
  );
}

beforeEach(() => {
  mockFocused = true;
  render(<Example />);
  expect(screen.getByText("Choose an outcome")).toBeOnTheScreen();
});

test("the back button closes a sheet", () => {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  expect(screen.queryByText("Choose an outcome")).toBeNull();
});

test("a sheet does not stay over the next screen", () => {
  mockFocused = false;
  screen.rerender(<Example />);
  expect(screen.queryByText("Choose an outcome")).toBeNull();
});
