import { QueryClientProvider } from "@tanstack/react-query";
import {
  fireEvent,
  renderRouter,
  screen,
  waitFor,
} from "expo-router/testing-library";
import { Text } from "react-native";
import { PortalHost } from "@/components/ui/Portal.component";
import { queryClient } from "@/services/api/query-client";
import { useQueue } from "@/services/queue/queue.store";
import { switchServer } from "@/services/accounts/server-link";
import { useSession } from "@/services/accounts/session.store";
import { signedInAs } from "@/test/records";
import { ChangeServerScreen } from "./ChangeServerScreen.component";
import { ServerScreen } from "./ServerScreen.component";

jest.mock("@/services/accounts/server-link", () => ({
  ...jest.requireActual("@/services/accounts/server-link"),
  switchServer: jest.fn(),
}));

function openLink(address: string, status: "signedIn" | "signedOut") {
  useSession.setState({ status });
  renderRouter(
    {
      index: () => <Text>Start</Text>,
      server: ServerScreen,
      "change-server": () => (
        <QueryClientProvider client={queryClient}>
          <PortalHost>
            <ChangeServerScreen />
          </PortalHost>
        </QueryClientProvider>
      ),
    },
    { initialUrl: `/server?url=${encodeURIComponent(address)}` }
  );
}

beforeEach(() => jest.mocked(switchServer).mockReset());
afterAll(() => queryClient.clear());

test("a server link shows its address and does nothing until the person agrees", async () => {
  openLink("https://other.test/app/", "signedOut");
  expect(screen.getByText("https://other.test")).toBeOnTheScreen();
  expect(switchServer).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole("button", { name: "Use this server" }));
  expect(await screen.findByText("Start")).toBeOnTheScreen();
  expect(switchServer).toHaveBeenCalledWith("https://other.test", undefined);
});

test("someone signed in is warned of the log out and of plain HTTP, and told when nothing answers", async () => {
  jest.mocked(switchServer).mockRejectedValue(new Error("Unreachable"));
  openLink("http://10.0.0.5:8080", "signedIn");
  expect(screen.getByText("This address is not encrypted")).toBeOnTheScreen();

  fireEvent.press(
    screen.getByRole("button", { name: "Log out and use this server" })
  );
  expect(
    await screen.findByText(/No Nurse Call server answered there/)
  ).toBeOnTheScreen();
});

test("a link that hides its real host fills nothing in", async () => {
  openLink("https://ward.test@elsewhere.test", "signedOut");
  fireEvent.press(screen.getByRole("button", { name: "Use this server" }));
  expect(await screen.findByText(/Enter an address such as/)).toBeOnTheScreen();
  expect(switchServer).not.toHaveBeenCalled();
});

test("with a Fall unsent, changing server first says that nobody has been told", async () => {
  useSession.setState({ user: signedInAs("ana").user });
  const body = {
    roomCode: "4",
    priority: "emergency",
    reasonIcon: "fall",
    tappedAt: "",
  } as const;
  useQueue.setState({
    actions: [{ kind: "raise", idempotencyKey: "key", body }],
  });
  openLink("https://other.test", "signedIn");

  fireEvent.press(
    screen.getByRole("button", { name: "Log out and use this server" })
  );
  expect(await screen.findByText("Not sent: Room 4 · Fall")).toBeOnTheScreen();
  expect(switchServer).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole("button", { name: "Log out, do not send" }));
  await waitFor(() =>
    expect(switchServer).toHaveBeenCalledWith("https://other.test", "discard")
  );
});
