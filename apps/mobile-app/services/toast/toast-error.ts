import { describeError } from "@/lib/errors";
import { showToast } from "./toast";

export function toastError(error: unknown): void {
  showToast(describeError(error), "danger");
}
