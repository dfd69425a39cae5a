import type { ComponentType } from "react";

/** Mounts a registry's components. A registry never changes while the app runs. */
export function Slots({
  components,
}: {
  components: readonly ComponentType[];
}) {
  return components.map((Component, index) => <Component key={index} />);
}
