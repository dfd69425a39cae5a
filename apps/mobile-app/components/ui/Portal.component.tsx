import { useId, useLayoutEffect, type ReactNode } from "react";
import { create } from "zustand";
import { Layer } from "./Layer.component";

/** `screen` lies under incoming calls and alerts, and `top` over them. */
export type PortalLayer = "screen" | "top";

const usePortals = create<Record<PortalLayer, ReadonlyMap<string, ReactNode>>>(
  () => ({
    screen: new Map(),
    top: new Map(),
  })
);

function place(layer: PortalLayer, id: string, content: ReactNode) {
  const contents = new Map(usePortals.getState()[layer]);
  if (content === null) contents.delete(id);
  else contents.set(id, content);
  usePortals.setState({ [layer]: contents });
}

/** Draws its children in the layer's host. They see the host's React context, not the caller's. */
export function Portal({
  layer,
  children,
}: {
  layer: PortalLayer;
  children: ReactNode;
}) {
  const id = useId();
  useLayoutEffect(() => place(layer, id, children), [layer, id, children]);
  useLayoutEffect(() => () => place(layer, id, null), [layer, id]);
  return null;
}

export function PortalHost({ layer }: { layer: PortalLayer }) {
  const contents = usePortals((portals) => portals[layer]);
  return Array.from(contents, ([id, content], index) => (
    <Layer key={id} name={layer === "top" ? "topSheet" : "sheet"} index={index}>
      {content}
    </Layer>
  ));
}

export function useHasPortal(): boolean {
  return usePortals(({ screen, top }) => screen.size + top.size > 0);
}
