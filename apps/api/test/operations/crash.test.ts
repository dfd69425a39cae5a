import { once } from "node:events";
import { request } from "node:http";
import { moveToProcess } from "../support/cli-process";
import { Ledger } from "../support/ledger";
import { subjectOf } from "../support/phone";
import { until } from "../support/until";
import { openWard } from "../support/ward";
import { withProcesses } from "../support/with-processes";

withProcesses();

const openAtRealTime = (staff) =>
  openWard(staff, { start: new Date().toISOString(), strict: false });

test("kill -9 across a deadline loses no acknowledged write and gives exactly one escalation", async () => {
  const ward = await openAtRealTime({ ana: "1-4", ben: "5-8", cal: "float" });
  const { ana, ben, cal } = ward.people;
  ward.clock.jumpTo(Date.now());
  await ward.configure({ escalateAfterSec: { routine: 3 } });
  const call = await ward.bedside("5").press("routine");
  const dueAt = ward.clock.now() + 3000;
  // The next period is an hour, so any second escalation would be a repeat of the first.
  await ward.configure({ escalateAfterSec: { routine: 3600 } });

  const ledger = new Ledger([ana, cal]);
  const first = await moveToProcess(ward);
  const writing = ledger.write();
  await until("writes flow", () => ledger.acknowledged.length >= 20);
  expect(await first.stop("SIGKILL")).toBe("SIGKILL");
  await writing;
  await until("the deadline has passed", () => Date.now() > dueAt);

  const second = await moveToProcess(ward);
  await ben.connect();
  await until("Ben is told of the escalation", () =>
    [...ben.phone.sounding.values()].some(
      (alert) => subjectOf(alert) === call.id && alert.request.escalationLevel
    )
  );
  await second.stop("SIGKILL");
  await moveToProcess(ward);
  await ledger.write(() => true);

  const { escalationLevel, timeline } = await ben.get(`/requests/${call.id}`);
  expect(escalationLevel).toBe(1);
  expect(timeline.filter(({ action }) => action === "escalated")).toHaveLength(
    1
  );
  await ledger.verify(ward.database.location);
});

test("a server that is told to stop finishes the request in hand, and its log holds no secret or patient", async () => {
  const ward = await openAtRealTime({ ana: "1-4" });
  const { ana } = ward.people;
  const server = await moveToProcess(ward, { NURSE_CALL_LOG_LEVEL: "debug" });
  await ana.signIn();
  await ana.connect();
  await ana.send("GET", "/requests/Mrs-Okafor?note=Mrs-Okafor");
  await ana.send("GET", "/Mrs-Okafor");

  const raising = request(`${server.url}/requests`, {
    method: "POST",
    headers: { Authorization: `Bearer ${ana.token}`, Expect: "100-continue" },
  });
  await once(raising, "continue");
  server.signal("SIGTERM");
  await until("the port is closed", () =>
    server.client.get("/health").then(
      () => false,
      () => true
    )
  );
  const body = { roomCode: "3", priority: "urgent", reasonIcon: "pain" };
  raising.end(JSON.stringify({ ...body, patientLabel: "Mrs-Okafor" }));
  const [answer] = await once(raising, "response");
  answer.resume();

  expect(answer.statusCode).toBe(201);
  expect(await server.ended).toBe(0);
  await ana.phone.closed();
  expect(ana.phone.framesOf("alert")).toHaveLength(1);
  expect(server.logs).toContainEqual(
    expect.objectContaining({ method: "POST", route: "/requests", status: 201 })
  );
  expect(server.logs.at(-1).msg).toBe("Stopped");
  for (const secret of ["Okafor", ana.token, ana.signOutTicket, ana.password])
    expect(server.stderr + server.stdout).not.toContain(secret);
});
