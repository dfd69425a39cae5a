import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, View } from "react-native";
import { Layer } from "./Layer.component";
import { Pressable } from "./Pressable.component";

jest.mock("expo-router", () => ({}));

const pressed = jest.fn();
let top;

const Accept = (props) => (
  <Pressable testID="accept" onPress={pressed} {...props} />
);
const accept = () => screen.getByTestId("accept");
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const fingerDown = () => fireEvent(accept(), "touchStart");
const fingerUp = () =>
  fireEvent.press(accept(), { nativeEvent: { changedTouches: [{}] } });

function takesATap() {
  pressed.mockClear();
  fingerDown();
  fingerUp();
  return pressed.mock.calls.length === 1;
}

beforeEach(() => {
  jest.useFakeTimers();
  pressed.mockClear();
  AppState.currentState = "active";
  top = 100;
  // Jest lays nothing out.
  Object.assign(View.prototype, { ownerDocument: { documentElement: {} } });
  View.prototype.measureLayout.mockImplementation((_root, report) =>
    report(0, top, 200, 64)
  );
});

afterEach(() => jest.useRealTimers());

test("a control takes no tap for 350 ms after it appears, or after it took one", async () => {
  render(<Accept />);
  await pass(349);
  expect(takesATap()).toBe(false);
  await pass(1);
  expect(takesATap()).toBe(true);
  await pass(349);
  expect(takesATap()).toBe(false);
  await pass(1);
  expect(takesATap()).toBe(true);
});

test("a finger that came down too soon gains nothing by staying", async () => {
  render(<Accept />);
  fingerDown();
  await pass(1_000);
  fingerUp();
  expect(pressed).not.toHaveBeenCalled();
});

test("a row that is given to another call takes no tap, even from a finger already down", async () => {
  render(<Accept subject="drink" />);
  await pass(1_000);
  fingerDown();
  screen.rerender(<Accept subject="fall" />);
  fingerUp();
  expect(pressed).not.toHaveBeenCalled();
  expect(takesATap()).toBe(false);
  await pass(350);
  expect(takesATap()).toBe(true);
});

test.each([
  [12, 0, true],
  [60, 0, false],
  [60, 300, false],
  [60, 470, true],
])(
  "moved by %i points %i ms ago, it takes a tap: %s",
  async (by, ms, takes) => {
    render(<Accept />);
    await pass(1_000);
    top += by;
    await pass(ms);
    expect(takesATap()).toBe(takes);
  }
);

test.each([
  ["above", "alarm", false],
  ["beneath", "sheet", true],
] as const)(
  "after a control %s it goes (%s), it takes a tap: %s",
  async (_where, layer, takes) => {
    const ward = (other) => (
      <>
        <Layer name="alert">
          <Accept />
        </Layer>
        <Layer name={layer}>{other}</Layer>
      </>
    );
    render(ward(<Pressable />));
    await pass(1_000);
    screen.rerender(ward(null));
    await pass(300);
    expect(takesATap()).toBe(takes);
  }
);

test("a screen reader's click and a call for help never wait", () => {
  render(<Accept />);
  fireEvent.press(accept(), { nativeEvent: {} });
  expect(pressed).toHaveBeenCalledTimes(1);

  render(<Accept immediate />);
  expect([takesATap(), takesATap()]).toEqual([true, true]);
});
