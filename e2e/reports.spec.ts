import { readFileSync } from "node:fs";
import { expect, test } from "./support/fixtures";
import { capture, expectAccessible } from "./support/inspect";

// Mid-morning on a fixed day, so that no run straddles midnight.
const START = { start: "2027-01-06T10:00:00Z" };

function middle(values: number[]) {
  return values.toSorted((a, b) => a - b)[(values.length - 1) / 2];
}

function inMinutes(ms: number) {
  const seconds = Math.round(ms / 1000);
  const rest = seconds % 60 === 0 ? "" : ` ${seconds % 60} s`;
  return `${Math.floor(seconds / 60)} min${rest}`;
}

test("check 11, Reports: with 5 completed calls, today's counts and median times match the records", async ({
  openWard,
  deskOf,
}) => {
  const ward = await openWard({ ana: "1-8", lee: "lead" }, START);
  const { ana } = ward.people;
  const calls = [];
  for (const [room, priority, toAccept, toComplete] of [
    ["1", "emergency", 12, 150],
    ["2", "urgent", 130, 200],
    ["3", "urgent", 75, 45],
    ["4", "assistance", 40, 290],
    ["12B", "routine", 400, 60],
  ] as const) {
    const call = await ward.bedside(room).press(priority);
    await ward.clock.advance({ seconds: toAccept });
    await ana.onCall(call, "accept");
    await ward.clock.advance({ seconds: toComplete });
    calls.push(
      await ana.onCall(call, "complete", { outcomeCode: "care_given" })
    );
  }
  const medianTo = (field: string) =>
    inMinutes(
      middle(
        calls.map(
          (call) => Date.parse(call[field]) - Date.parse(call.createdAt)
        )
      )
    );

  const lee = await deskOf(ward, "lee");
  await lee.getByRole("button", { name: "Reports" }).click();
  const figure = (name: string) => lee.getByTestId(`figure-${name}`);
  await expect(figure("count")).toHaveText("Nurse calls5");
  await expect(figure("completed")).toHaveText("Completed5");
  await expect(figure("unfinished")).toHaveText("Unfinished0");
  await expect(figure("escalated")).toHaveText("Escalated1");
  await expect(figure("accept")).toContainText(
    `median${medianTo("acceptedAt")}90%`
  );
  await expect(figure("complete")).toContainText(
    `median${medianTo("completedAt")}90%`
  );
  await expect(lee.getByTestId("figures-urgent")).toContainText(
    "Urgent21 escalated"
  );
  await expect(
    lee.getByRole("img", { name: "By hour. Busiest: 10:00, with 5" })
  ).toBeVisible();
  await expectAccessible(lee);
  await capture(lee, "reports-desk");

  const downloading = lee.waitForEvent("download");
  await lee.getByRole("button", { name: "Export CSV" }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe("nurse-call-report-2027-01-06.csv");
  const [heading, ...lines] = readFileSync(await download.path(), "utf8")
    .trimEnd()
    .split("\r\n");
  expect(heading).toMatch(/^\uFEFFid,createdAt,/);
  expect(lines.map((line) => line.split(",")[0])).toEqual(
    calls.map(({ id }) => id)
  );

  await lee.getByRole("radio", { name: "Escalated" }).click();
  await expect(lee.getByTestId("report-record")).toHaveText([/^Room 2 · Pain/]);
});

test("on a phone, a lead narrows a report, opens a record's timeline and corrects it", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "21-24", lee: "lead" }, START);
  const { ana, ben } = ward.people;
  const call = await ward.bedside("3").press();
  await ana.onCall(call, "accept");
  await ward.bedside("21").press("routine", "drink");
  const event = await ana.post("/duress");
  await ben.onDuress(event, "respond");
  await ben.onDuress(event, "resolve");

  const lee = await phoneOf(ward, "lee", { path: "/app/reports" });
  const choose = async (filter: string, name: string) => {
    await lee.getByRole("button", { name: new RegExp(`^${filter}:`) }).click();
    await lee.getByRole("radio", { name }).click();
  };
  await expect(lee.getByTestId("figure-unfinished")).toHaveText("Unfinished2");
  await capture(lee, "reports-phone");
  await choose("Ward", "Ward A");
  await expect(lee.getByTestId("figure-count")).toHaveText("Nurse calls1");

  await lee.getByTestId("report-record").click();
  const sheet = lee.getByRole("dialog");
  await expect(sheet).toContainText("Ana accepted");
  await sheet.getByRole("button", { name: "Add a correction" }).click();
  await sheet.getByRole("button", { name: "Save correction" }).click();
  await expect(sheet).toContainText("The correction cannot be empty.");
  await sheet.getByLabel("Correction", { exact: true }).fill("It was room 4.");
  await sheet.getByRole("button", { name: "Close" }).click();
  await sheet.getByRole("button", { name: "Keep editing" }).click();
  await capture(lee, "reports-correction");
  await sheet.getByRole("button", { name: "Save correction" }).click();
  await expect(sheet).toContainText("Lee added a correction: It was room 4.");
  await expect(lee.getByTestId("report-record")).toContainText("Corrected");
  await expectAccessible(lee);
  await capture(lee, "reports-timeline");
  await sheet.getByRole("button", { name: "Close" }).click();

  await lee.mouse.wheel(0, -5000);
  await choose("Type", "Duress events");
  await expect(lee.getByTestId("figure-completed")).toHaveText("Resolved1");

  await lee.getByRole("button", { name: "Dates: Today" }).click();
  await lee.getByLabel("Last day").fill("2027-01-04");
  await lee.getByRole("button", { name: "Show these dates" }).click();
  await expect(sheet).toContainText("The last day cannot be before the first.");
  await expectAccessible(lee);
  await capture(lee, "reports-dates");
  await lee.getByLabel("First day").fill("2027-01-01");
  await lee.getByRole("button", { name: "Show these dates" }).click();
  await expect(lee.getByText("Nothing in this report")).toBeVisible();
  await capture(lee, "reports-empty");
});
