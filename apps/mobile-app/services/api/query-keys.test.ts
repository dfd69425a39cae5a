import { device } from "@/test/device";
import { launch, network, pass, signedInPhone } from "@/test/phone";
import { queryKeys, REFRESHED_BY } from "./query-keys";

const startsWith = (key: readonly unknown[], root: readonly unknown[]) =>
  root.every((part, index) => key[index] === part);

function everyRoot(node: object = queryKeys): (readonly unknown[])[] {
  return Array.isArray(node) ? [node] : Object.values(node).flatMap(everyRoot);
}

test("no key matches another, so a refresh reaches only what it lists", () => {
  const roots = everyRoot();
  for (const root of roots)
    expect(roots.filter((other) => startsWith(other, root))).toEqual([root]);
});

test("every query is refreshed by a topic, but for those with a frame or a button of their own", () => {
  const refreshed = Object.values(REFRESHED_BY).flat();
  expect(everyRoot().filter((root) => !refreshed.includes(root))).toEqual([
    queryKeys.welcome,
    queryKeys.duressEvents,
    queryKeys.duressEvent.all,
    queryKeys.whereabouts,
    queryKeys.report.all,
    queryKeys.reportRecords.all,
    queryKeys.recordTimeline.all,
  ]);
});

test("a roster that is slow to refresh holds up no list of nurse calls", async () => {
  network.answer("GET /requests", () => ({ items: [] }));
  const phone = await signedInPhone();
  const { QueryObserver } = require("@tanstack/react-query");
  const slowRoster = {
    queryKey: queryKeys.ownRoster,
    initialData: [],
    queryFn: () => new Promise(() => undefined),
  };
  for (const query of [slowRoster, phone.nurseCallListQuery("site")])
    new QueryObserver(phone.queryClient, query).subscribe(() => undefined);
  await pass(0);
  network.sent.length = 0;

  const stale = { type: "stale", topic: "shifts" };
  await phone.receive(stale, stale);
  await pass(1_000);
  expect(network.to("GET /requests")).toHaveLength(2);
});

test("what was saved under the keys of 0.1.0 is found again, and a key that has gone does no harm", async () => {
  const before = await signedInPhone();
  const saved = [
    [["directory", "rooms"], queryKeys.rooms],
    [["directory", "occupants"], queryKeys.occupants],
    [["shifts", "on-shift"], queryKeys.onShift],
    [["requests", "site"], queryKeys.nurseCalls.site],
    [["devices", "call_point"], queryKeys.devices("call_point")],
  ];
  for (const [key] of [...saved, [["devices", "board"]]])
    before.queryClient.setQueryData(key, [{ id: key.join() }]);
  await pass(1_000);
  await before.disconnect();
  expect(JSON.stringify([...device.files])).toContain("devices,board");

  const phone = await launch();
  for (const [old, key] of saved)
    expect(phone.queryClient.getQueryData(key)).toEqual([{ id: old.join() }]);
});
