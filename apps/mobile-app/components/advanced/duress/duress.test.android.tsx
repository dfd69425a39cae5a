import { device } from "@/test/device";
import { launch, network, pass, refusal } from "@/test/phone";
import { aDuress, anAlert, signedInAs } from "@/test/records";

jest.mock("expo-router", () => ({
  router: { push: jest.fn() },
  useIsFocused: () => true,
  usePathname: () => "/requests",
}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => undefined),
}));

let phone;
let ui;

const event = aDuress("ben");
const wait = (ms = 10) => ui.act(() => pass(ms));
const happens = async (action) => {
  await ui.act(async () => action());
  await wait();
};
const pressBack = () =>
  happens(() =>
    require("react-native").DeviceEventEmitter.emit("hardwareBackPress")
  );
const redScreen = () => ui.screen.queryByLabelText("Duress alert");
const button = (name) => ui.screen.getByRole("button", { name });

beforeEach(async () => {
  // Launching loads every module afresh, so it happens once and the screens are loaded after it.
  phone ??= await launch();
  ui = require("@testing-library/react-native/pure");
  const { GestureHandlerRootView } = require("react-native-gesture-handler");
  const { QueryClientProvider } = require("@tanstack/react-query");
  const {
    RequestsScreen,
  } = require("@/components/advanced/nurse-call/RequestsScreen.component");
  const { PortalHost } = require("@/components/ui/Portal.component");
  const { DuressAlerts } = require("./DuressAlerts.component");
  const { DuressButton } = require("./DuressButton.component");
  const { OwnDuress } = require("./OwnDuress.component");

  network.answer("GET /requests", () => ({ items: [] }));
  phone.beginSession(signedInAs("ana"));
  ui.render(
    <GestureHandlerRootView>
      <QueryClientProvider client={phone.queryClient}>
        <PortalHost layer="topSheet">
          <RequestsScreen />
          <OwnDuress />
        </PortalHost>
        <DuressButton />
        <DuressAlerts />
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
  await happens(phone.connect);
});

afterEach(async () => {
  await ui.cleanupAsync();
  phone.logOut();
});

async function alertSounds(duress = event) {
  await happens(() =>
    phone.link.emit(anAlert(`about ${duress.id}`, { duress }))
  );
  expect(redScreen()).toBeTruthy();
  expect([...device.looping]).toEqual(["duress"]);
}

test("check 7, back button on a duress alert: Android's back closes it, and the event stays active in the list", async () => {
  const leaveScreen = jest.fn(() => true);
  const navigator = require("react-native").BackHandler.addEventListener(
    "hardwareBackPress",
    leaveScreen
  );
  await alertSounds();

  await pressBack();
  expect(redScreen()).toBeNull();
  expect([...device.looping]).toEqual([]);
  const row = ui.within(ui.screen.getByTestId("duress-row"));
  expect(row.getAllByText(/^(Duress: ben|Active)/)).toHaveLength(2);
  expect(network.posts()).toEqual([]);
  expect(leaveScreen).not.toHaveBeenCalled();

  await pressBack();
  expect(leaveScreen).toHaveBeenCalledTimes(1);
  navigator.remove();
});

test("a response that cannot be sent says so and keeps the alert, while Can't respond silences it regardless", async () => {
  await alertSounds();
  network.reachable = false;
  await happens(() => ui.fireEvent.press(button("Responding")));
  expect(
    ui.screen.getByText("Your response was not sent. Go anyway, and try again.")
  ).toBeTruthy();

  await happens(() => ui.fireEvent.press(button("Can't respond")));
  expect(redScreen()).toBeNull();
  expect([...device.looping]).toEqual([]);
});

test("logging out with no connection stops the tone", async () => {
  await alertSounds();
  network.reachable = false;
  await happens(phone.logOut);
  expect([...device.looping]).toEqual([]);
});

test("a list that was fetched before an event ended does not bring it back", async () => {
  let answer;
  await alertSounds();
  network.answer(
    "GET /duress",
    () => new Promise((resolve) => (answer = resolve))
  );
  await happens(
    () => void phone.queryClient.invalidateQueries({ queryKey: ["duress"] })
  );
  await happens(() =>
    phone.link.emit({
      type: "duress.changed",
      duress: { ...event, version: 2, state: "resolved" },
    })
  );
  await happens(() => answer({ items: [event] }));
  expect(ui.screen.queryByTestId("duress-row")).toBeNull();
});

test("a screen reader's press starts a countdown that vibrates, back does not cancel it, and its action sends at once", async () => {
  const { impactAsync } = require("expo-haptics");
  impactAsync.mockClear();
  await happens(() => ui.fireEvent.press(button("Duress")));
  await wait(2_000);
  expect(
    ui.screen.getByText("Your colleagues are alerted in 3 seconds.")
  ).toBeTruthy();
  expect(impactAsync).toHaveBeenCalledTimes(5);

  await pressBack();
  await happens(() =>
    ui.fireEvent(button("Duress"), "accessibilityAction", {
      nativeEvent: { actionName: "longpress" },
    })
  );
  expect(network.posts()).toEqual(["POST /duress", "POST /duress"]);
  expect(network.to("POST /duress").map(({ body }) => body.holdSec)).toEqual([
    5, 0,
  ]);
});

test("a cancel that comes too late asks for a reason", async () => {
  const mine = aDuress("ana");
  network.answer("POST /duress", () => ({
    ...mine,
    alertedAt: null,
    holdUntil: new Date(Date.now() + 5_000).toISOString(),
  }));
  await happens(() => ui.fireEvent.press(button("Duress")));
  network.answer("GET /duress", () => ({ items: [{ ...mine, version: 2 }] }));
  network.answer(`POST /duress/${mine.id}/cancel`, () =>
    refusal(400, "reason_required")
  );
  await happens(() => ui.fireEvent.press(button("Cancel")));
  expect(
    ui.screen.getByText("The alert has gone out. Tap a reason.")
  ).toBeTruthy();
});
