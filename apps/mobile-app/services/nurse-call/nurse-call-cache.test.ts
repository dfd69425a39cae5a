import type { NurseCall } from "@nurse-call/models";
import { network, pass, signedInPhone } from "@/test/phone";
import { aNurseCall } from "@/test/records";

const changed = (request: NurseCall, listed = true) => ({
  type: "request.changed" as const,
  request,
  listed,
});

async function phoneShowing(calls: NurseCall[]) {
  const phone = await signedInPhone();
  network.answer("GET /requests", () => ({ items: calls }));
  await phone.queryClient.fetchQuery(phone.nurseCallListQuery("mine"));
  await phone.queryClient.fetchQuery(phone.nurseCallListQuery("site"));
  const list = (scope = "mine") =>
    phone.queryClient.getQueryData<NurseCall[]>(["requests", scope]) ?? [];
  return {
    ...phone,
    list,
    ids: (scope?: string) => list(scope).map(({ id }) => id),
  };
}

test("a new call takes its place by priority, and the rows that only moved keep their identity", async () => {
  const phone = await phoneShowing([
    aNurseCall("a"),
    aNurseCall("b", { priority: "routine" }),
  ]);
  const [a, b] = phone.list();
  await phone.receive(changed(aNurseCall("c", { priority: "emergency" })));
  expect(phone.ids()).toEqual(["c", "a", "b"]);
  expect(phone.list()[1]).toBe(a);
  expect(phone.list()[2]).toBe(b);
});

test("a call that leaves this person's list stays on the board", async () => {
  const phone = await phoneShowing([aNurseCall("a")]);
  const forwarded = aNurseCall("a", { version: 2, state: "forwarded" });
  await phone.receive(changed(forwarded, false));
  phone.applyNurseCall(forwarded);
  expect([phone.ids("mine"), phone.ids("site")]).toEqual([[], ["a"]]);
});

test("a slow fetch neither brings back a finished call nor loses a new one", async () => {
  const phone = await phoneShowing([aNurseCall("a")]);
  network.answer(
    "GET /requests",
    () =>
      new Promise((resolve) =>
        setTimeout(resolve, 500, { items: [aNurseCall("a")] })
      )
  );
  void phone.queryClient.fetchQuery(phone.nurseCallListQuery("mine"));
  await pass(100);
  await phone.receive(
    changed(aNurseCall("a", { version: 3, state: "completed" }), false),
    changed(aNurseCall("b"))
  );
  await pass(400);
  expect(phone.ids()).toEqual(["b"]);
});

test("a late answer does not undo a newer frame", async () => {
  const phone = await phoneShowing([aNurseCall("a")]);
  await phone.receive(
    changed(aNurseCall("a", { version: 3, state: "completed" }), false)
  );
  phone.applyNurseCall(
    aNurseCall("a", { version: 2, state: "accepted" }),
    true
  );
  expect(phone.ids()).toEqual([]);
});

test("a first fetch that was under way when the socket came up is made again", async () => {
  const phone = await signedInPhone();
  network.answer(
    "GET /requests",
    () => new Promise((resolve) => setTimeout(resolve, 500, { items: [] }))
  );
  const list = new (require("@tanstack/react-query").QueryObserver)(
    phone.queryClient,
    phone.nurseCallListQuery("mine")
  );
  list.subscribe(() => undefined);
  await pass(100);
  network.answer("GET /requests", () => ({ items: [aNurseCall("a")] }));
  await phone.connect();
  await pass(400);
  expect(list.getCurrentResult().data).toEqual([aNurseCall("a")]);
});
