import { PASSWORD } from "../apps/api/test/support/person";
import { expect, test } from "./support/fixtures";
import { capture, expectAccessible } from "./support/inspect";

test("sign-in explains each refusal, retries an unreachable server and leads to Shift start", async ({
  openWard,
  openPage,
}) => {
  const ward = await openWard({ ana: "away", former: "away" });
  const { ana, former } = ward.people;
  await ward.admin.patch(`/users/${former.id}`, { active: false });
  const page = await openPage(ward, "/app/requests", { size: "phone" });
  const signIn = async (username, password) => {
    await page.getByLabel("Username").fill(username);
    await page.getByLabel("Password").fill(password);
    await page.getByRole("button", { name: "Sign in" }).click();
  };

  await signIn("ana", "not her password");
  await expect(
    page.getByText("That username and password do not match")
  ).toBeVisible();
  await signIn("former", former.password);
  await expect(
    page.getByText("Ask your administrator for access")
  ).toBeVisible();
  await expectAccessible(page);
  await capture(page, "sign-in");

  await page.route("**/auth/login", (route) => route.abort(), { times: 1 });
  await signIn("ana", ana.password);
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page).toHaveURL(/\/app\/shift-start$/);
});

test("a demo account signs in with one tap", async ({ openWard, openPage }) => {
  const account = {
    username: "ana",
    password: PASSWORD,
    displayName: "Ana",
    description: "Nurse",
  };
  const ward = await openWard(
    { ana: "away" },
    { server: { demoAccounts: [account] } }
  );
  const page = await openPage(ward, "/app/");
  await page.getByRole("button", { name: /Ana/ }).click();
  await expect(page).toHaveURL(/\/app\/shift-start$/);
});
