import { unwrap } from "@nurse-call/api-client";
import { SILENCE_LIMIT_MS } from "@nurse-call/models";
import { apiWith } from "../device/pairing";
import { useLiveView } from "../device/useLiveView";

export function useWall(deviceKey: string) {
  const { view, ageMs, connection } = useLiveView(deviceKey, () =>
    unwrap(apiWith(deviceKey).wall.$get())
  );
  // Ages come from the server's clock, since a wall screen's own is often wrong.
  const serverNow = view ? Date.parse(view.serverTime) + ageMs : 0;
  // A restart of the server shows at once, but should not wake the ward.
  const longLost = connection === "lost" && ageMs > SILENCE_LIMIT_MS;
  return { wall: view, serverNow, connection, longLost };
}
