import { upload } from "./upload";
import { openWard } from "./ward";

const STAFF = ["Ada Birch", "Raj Patel", "Mei Tan", "Jon Ødegård"];

export const said = ({ items }) => items.map(({ message }) => message);

/** A home with the assignments Cedar and Elm, besides its Float, to which a lead sends files. */
export async function openHome() {
  const ward = await openWard({ lee: "lead" });
  const ids: Record<string, string> = {};
  const addPerson = async (displayName: string, username: string) => {
    ids[displayName] = (
      await ward.addPerson(username, "away", { displayName })
    ).id;
  };
  for (const name of STAFF)
    await addPerson(name, `${name.split(" ")[0].toLowerCase()}1`);
  for (const label of ["Cedar", "Elm"])
    ids[label] = (
      await ward.admin.post("/assignments", {
        label,
        wardId: null,
        roomIds: [],
      })
    ).id;
  for (const { id, name } of await ward.admin.list("/shifts")) ids[name] = id;

  const send = async (file, choices?: object, query = "") =>
    (await upload(ward.people.lee, `/roster/import${query}`, file, {}, choices))
      .body;
  const answer = (kind: string, text: string, name?: string) => ({
    kind,
    text,
    meaning: name ? { as: "record", id: ids[name] } : { as: "left_out" },
  });
  return {
    ward,
    ids,
    addPerson,
    answer,
    send,
    save: (file, choices?: object) => send(file, choices, "?save=true"),
    codes: ["Day", "Evening", "Night"].map((name) =>
      answer("shift", name[0], name)
    ),
  };
}

/** The shifts of a preview that has no problem, as `Ada Cedar 04-15 07:00–15:30`. */
export function shiftsIn({ problems, sample, error }): string[] {
  expect(error ?? said(problems)).toEqual([]);
  return sample.items
    .map(({ phrase: { values } }) => {
      const { name, assignment, date, start, end } = values;
      return `${name.split(" ")[0]} ${assignment} ${date.replace("2030-", "")} ${start}–${end}`;
    })
    .sort();
}

export const questionsIn = ({ reading }) =>
  reading.matches
    .filter(({ state }) => state === "question")
    .map(({ text }) => text);

export const fieldsIn = ({ reading }) =>
  Object.fromEntries(reading.columns.map(({ title, field }) => [title, field]));
