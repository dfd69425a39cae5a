import type { DuressEvent } from "@nurse-call/models";
import { Banner } from "@/components/basic/Banner.component";

export function DuressRow({ event }: { event: DuressEvent }) {
  return (
    <Banner tone="alarm" title={event.raisedByName} body={event.locationText} />
  );
}
