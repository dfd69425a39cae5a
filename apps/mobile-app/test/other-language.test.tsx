import { zodResolver } from "@hookform/resolvers/zod";
import { ApiError } from "@nurse-call/api-client";
import {
  coded,
  englishByCode,
  firstRunSchema,
  inEnglish,
  type Phrase,
} from "@nurse-call/models";
import { act, render, screen } from "@testing-library/react-native";
import i18next from "i18next";
import { useForm } from "react-hook-form";
import { FormTextField } from "@/components/basic/FormFields.component";
import { describeError, showFormError } from "@/lib/errors";
import { wordFieldError, wordPhrase } from "@/lib/i18n/phrases";
import { locationOf, timelineValues } from "@/services/duress/duress-wording";

const STAND_IN = {
  directory: { room_exists_in_ward: "«{{room}} in {{ward}} twice»" },
  account: { username_taken: "«{{username}} taken»" },
  field: {
    too_short: "«{{count}} letters»",
    too_long_one: "«one letter»",
    too_long_other: "«{{count}} letters»",
  },
  text: { username: { empty: "«no username»" } },
  place: { room: "«{{room}} of {{ward}}»", unknown: "«nowhere»" },
};

const refusal = (code: string, values = {}) =>
  new ApiError(409, {
    code: "duplicate",
    message: "The server's English.",
    phrase: { code, values },
  });

beforeAll(() =>
  i18next.addResourceBundle("eo", "translation", { phrases: STAND_IN })
);
beforeEach(() => i18next.changeLanguage("eo"));

test("a refusal is worded from its code, and its values stay text", () => {
  const values = { room: "{{ward}}", ward: "$t(common.failed) $& <b>" };
  expect(describeError(refusal("directory.room_exists_in_ward", values))).toBe(
    "«{{ward}} in $t(common.failed) $& <b> twice»"
  );
});

test("a count chooses the language's plural form", () => {
  expect(
    [1, 8].map((count) => describeError(refusal("field.too_long", { count })))
  ).toEqual(["«one letter»", "«8 letters»"]);
});

test("a code that the language lacks reads in English, never as a code", () => {
  expect(wordFieldError(coded("field.priority"))).toBe("Choose a priority.");
});

test.each([
  ["a code from a newer server", refusal("directory.newer")],
  ["a code that names a group", refusal("directory")],
  ["a code that lacks a value", refusal("account.username_taken")],
  [
    "an older server's answer",
    new ApiError(409, { code: "duplicate", message: "The server's English." }),
  ],
])("%s reads as the server's message", (_, error) => {
  expect(describeError(error)).toBe("The server's English.");
});

test("a form words its schema's messages, zod's own and the server's", async () => {
  let form;
  function Form() {
    form = useForm({
      resolver: zodResolver(firstRunSchema),
      defaultValues: { username: "", code: "x".repeat(201), password: "" },
    });
    return ["username", "code", "password"].map((name) => (
      <FormTextField
        key={name}
        control={form.control}
        name={name}
        label={name}
      />
    ));
  }
  render(<Form />);
  await act(() => form.trigger());
  expect(screen.getByText("«no username»")).toBeTruthy();
  expect(screen.getByText("«200 letters»")).toBeTruthy();
  expect(screen.getByText("«8 letters»")).toBeTruthy();

  const taken = { code: "account.username_taken", values: { username: "bo" } };
  const error = new ApiError(409, {
    code: "duplicate",
    message: "The username bo is taken.",
    fields: { username: "The username bo is taken." },
    fieldPhrases: { username: taken },
  });
  await act(async () => showFormError(form, error));
  expect(screen.getByText("«bo taken»")).toBeTruthy();
});

test("a duress location is worded from its parts, and one without them reads as it was stored", () => {
  const locationText = "Ward B, room 3, by the sink";
  const inRoom = {
    wards: [{ wardName: "Ward B", roomCodes: ["3"] }],
    text: "by the sink",
  };
  expect(
    [inRoom, { wards: [], text: null }, null].map((locationParts) =>
      locationOf({ locationText, locationParts })
    )
  ).toEqual(["«3 of Ward B», by the sink", "«nowhere»", locationText]);
  expect(
    timelineValues({ action: "raised", details: { locationParts: inRoom } })
  ).toEqual({ locationText: "«3 of Ward B», by the sink" });
});

test("in English the app words every code as the server does", async () => {
  await i18next.changeLanguage("en");
  const phrases = [...englishByCode].map(([code, template]) => {
    const names = [...template.matchAll(/\{\{(\w+)/g)].map(([, name]) => name);
    const values = Object.fromEntries(names.map((name) => [name, 1234]));
    return { code, values } as Phrase;
  });
  expect(phrases.map(wordPhrase)).toEqual(phrases.map(inEnglish));
  expect(phrases.filter((one) => wordPhrase(one) === one.code)).toEqual([]);
});
