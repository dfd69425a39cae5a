import askPassword from "@inquirer/password";
import { firstProblem, inEnglish, passwordSchema } from "@nurse-call/models";

function problemWith(password: string): string | undefined {
  const { error } = passwordSchema.safeParse(password);
  return error && inEnglish(firstProblem(error));
}

/** Never an argument, which other users of the machine could read. */
export async function chooseAdminPassword(): Promise<string> {
  const given = process.env.NURSE_CALL_ADMIN_PASSWORD;
  if (given !== undefined) {
    const problem = problemWith(given);
    if (problem) throw new Error(`Check NURSE_CALL_ADMIN_PASSWORD. ${problem}`);
    return given;
  }
  if (!process.stdin.isTTY)
    throw new Error(
      "Set NURSE_CALL_ADMIN_PASSWORD, or run this in a terminal to be asked for the password."
    );
  const password = await askPassword({
    message: "The administrator's new password:",
    mask: true,
    validate: (typed) => problemWith(typed) ?? true,
  });
  await askPassword({
    message: "Type it again:",
    mask: true,
    validate: (typed) => typed === password || "That is not the same.",
  });
  return password;
}
