import { DEFAULT_SITE_SETTINGS } from "@nurse-call/models";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, render, screen } from "@testing-library/react-native";
import { BoardScreen } from "@/components/advanced/nurse-call/board/BoardScreen.component";
import { queryClient } from "@/services/api/query-client";
import * as wording from "@/services/nurse-call/wording";
import {
  nurseCallListQuery,
  startNurseCallCache,
} from "@/services/nurse-call/nurse-call-cache";
import { useSession } from "@/services/accounts/session.store";
import { link } from "@/services/socket/link";
import { RequestsScreen } from "./RequestsScreen.component";

jest.mock("@/services/socket/link", () => ({
  link: require("@nurse-call/api-client").createEmitterLink(),
}));
jest.mock("expo-router", () => ({ router: {}, useIsFocused: () => true }));

const calls = Array.from({ length: 500 }, (_, index) => ({
  id: `call-${index}`,
  version: 1,
  roomId: `room-${index}`,
  roomCode: `R${index}`,
  wardId: "ward",
  wardName: "Ward A",
  patientLabel: "",
  priority: "urgent",
  reasonIcon: "pain",
  reasonIcons: ["pain"],
  state: "open",
  escalationLevel: 0,
  pressCount: 1,
  deliveredCount: 1,
  createdAt: new Date(Date.parse("2027-01-06T09:00:00Z") + index).toISOString(),
}));

// A row words its call's standing exactly once each time that it is drawn.
const standingOf = jest.spyOn(wording, "standingOf");
const rowsDrawn = () => standingOf.mock.calls.map(([call]) => call.id);
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

let stopCache;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-01-06T09:00:10.500Z") });
  queryClient.setDefaultOptions({
    queries: { enabled: false, gcTime: Infinity },
  });
  useSession.setState({
    user: { id: "lee", isLead: true },
    site: { ...DEFAULT_SITE_SETTINGS, timeZone: "UTC" },
  });
  stopCache = startNurseCallCache();
});

afterEach(() => {
  stopCache();
  queryClient.clear();
});

test.each([
  ["Requests", RequestsScreen, "mine"],
  ["the board", BoardScreen, "site"],
])(
  "with 500 calls, %s draws a screenful, a change redraws one row and the clock none",
  async (_name, Screen, scope) => {
    queryClient.setQueryData(nurseCallListQuery(scope).queryKey, calls);
    render(
      <QueryClientProvider client={queryClient}>
        <Screen />
      </QueryClientProvider>
    );
    await pass(100);
    expect(screen.getAllByTestId("request-row").length).toBeLessThan(30);

    standingOf.mockClear();
    const request = {
      ...calls[2],
      version: 2,
      state: "accepted",
      assigneeId: "ana",
      assigneeName: "Ana",
    };
    act(() => link.emit({ type: "request.changed", request, listed: true }));
    await pass(100);
    expect(screen.getByText("Accepted by Ana")).toBeOnTheScreen();
    expect(rowsDrawn()).toEqual(["call-2"]);

    standingOf.mockClear();
    await pass(5_000);
    expect(screen.getAllByText("15 s")).not.toHaveLength(0);
    expect(rowsDrawn()).toEqual([]);
  }
);
