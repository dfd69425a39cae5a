import Constants from "expo-constants";
import { Platform } from "react-native";
import { z } from "zod";
import { stored } from "@/lib/storage/stored";

const chosen = stored("server", z.string());
const builtIn = z
  .object({ serverUrl: z.string() })
  .safeParse(Constants.expoConfig?.extra).data?.serverUrl;

let address: string | undefined;

/** The server's origin. Empty on a phone whose build names none, until a server link sets it. */
export function serverUrl(): string {
  address ??=
    Platform.OS === "web"
      ? (builtIn ?? location.origin)
      : (chosen.read() ?? builtIn ?? "");
  return address;
}

export function setServerUrl(origin: string): void {
  chosen.write(origin);
  address = origin;
}
