import { network, pass, signedInPhone } from "@/test/phone";
import { signedInAs } from "@/test/records";

async function phoneShowingRequests() {
  network.answer("GET /requests", () => ({ items: [] }));
  network.answer("GET /auth/me", () => signedInAs("ana"));
  const phone = await signedInPhone();
  const { QueryObserver } = require("@tanstack/react-query");
  new QueryObserver(
    phone.queryClient,
    phone.nurseCallListQuery("site")
  ).subscribe(() => undefined);
  await pass(0);
  network.sent.length = 0;
  return phone;
}

test.each([
  ["shifts", "GET /requests"],
  ["shifts", "GET /shift-assignments"],
  ["directory", "GET /auth/me"],
])(
  "200 stale frames for %s in 2 s send %s at once, each second, and after the last",
  async (topic, route) => {
    const phone = await phoneShowingRequests();
    await phone.receive({ type: "stale", topic });
    expect(network.to(route)).toHaveLength(1);
    for (let frame = 1; frame < 200; frame++) {
      await pass(9);
      await phone.receive({ type: "stale", topic });
    }
    expect(network.to(route)).toHaveLength(2);
    await pass(5_000);
    expect(network.to(route)).toHaveLength(3);
  }
);

test("a refresh that was waiting is not sent after log out", async () => {
  const phone = await phoneShowingRequests();
  const stale = { type: "stale", topic: "directory" };
  await phone.receive(stale, stale);
  phone.logOut();
  await pass(5_000);
  expect(network.to("GET /auth/me")).toHaveLength(1);
});
