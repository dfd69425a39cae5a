import { describeError } from "./errors";
import { showToast } from "./toast";

export function toastError(error: unknown): void {
  showToast(describeError(error), "danger");
}
