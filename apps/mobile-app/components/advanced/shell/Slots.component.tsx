import type { ComponentType } from "react";
import { Layer, type LayerName } from "@/components/ui/Layer.component";

/** Mounts a registry's components. A registry never changes while the app runs. */
export function Slots({
  components,
  layer,
}: {
  components: readonly ComponentType[];
  /** For those that lie over the screen. */
  layer?: LayerName;
}) {
  return components.map((Component, index) =>
    layer ? (
      <Layer key={index} name={layer} index={index}>
        <Component />
      </Layer>
    ) : (
      <Component key={index} />
    )
  );
}
