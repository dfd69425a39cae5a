import "@/lib/i18n/i18n";
import { router, Stack } from "expo-router";
import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from "expo-router/testing-library";
import { DeviceEventEmitter } from "react-native";
import { PortalHost } from "@/components/ui/Portal.component";
import { AskBeforeLeaving } from "./AskBeforeLeaving.component";

const pressBack = () => act(() => DeviceEventEmitter.emit("hardwareBackPress"));

test("the back button asks before it leaves unsaved text, and closes the question", () => {
  renderRouter({
    _layout: () => (
      <PortalHost>
        <Stack />
      </PortalHost>
    ),
    index: () => null,
    raise: () => <AskBeforeLeaving title="Leave it?" body="It is not sent." />,
  });
  act(() => router.push("/raise"));

  pressBack();
  expect(screen.getByText("Leave it?")).toBeOnTheScreen();
  pressBack();
  expect(screen.queryByText("Leave it?")).toBeNull();
  expect(screen).toHavePathname("/raise");

  pressBack();
  fireEvent.press(screen.getByRole("button", { name: "Leave" }));
  expect(screen).toHavePathname("/");
});
