import { t } from "i18next";
import { isInView } from "@/lib/app-state";
import { pushGateway } from "./push-gateway";
import { showToast } from "@/lib/toast";
import { chime } from "./sound";

// A locked screen shows who it is from, and never what it says.
export function announceArrival(id: string, title: string, path: string): void {
  chime("message");
  if (isInView()) showToast(title, "info");
  const body = t("common.tapToOpen");
  pushGateway.show({ id, channel: "message", title, body, path });
}
