import { useIsFocused } from "expo-router";
import { useOwnHelp } from "@/services/nurse-call/useAskForHelp";
import { useQueuedSteps } from "@/services/nurse-call/useNurseCallActions";
import { QueuedRaises } from "@/components/advanced/nurse-call/QueuedRaises.component";
import { HelpStatus } from "./HelpStatus.component";

/** What she has asked for: what is still unsent, and who is coming. */
export function OwnCallsOnHome() {
  const queuedSteps = useQueuedSteps();
  const calls = useOwnHelp().filter(
    ({ id }) => queuedSteps.get(id) !== "complete"
  );
  // Home stays behind every screen, and a screen reader would say each warning twice.
  if (!useIsFocused()) return null;
  return (
    <>
      <QueuedRaises />
      {calls.map((call) => (
        <HelpStatus key={call.id} call={call} standsAlone />
      ))}
    </>
  );
}
