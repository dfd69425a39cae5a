import { unwrap } from "@nurse-call/api-client";
import { apiWith } from "../device/pairing";
import { useLiveView } from "../device/useLiveView";

export function useWall(deviceKey: string) {
  const { view, ageMs, connection } = useLiveView(deviceKey, () =>
    unwrap(apiWith(deviceKey).wall.$get())
  );
  // Ages come from the server's clock, since a wall screen's own is often wrong.
  const serverNow = view ? Date.parse(view.serverTime) + ageMs : 0;
  return { wall: view, serverNow, connection };
}
