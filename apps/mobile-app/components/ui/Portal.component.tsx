import { Overlay, OverlayProvider } from "@gluestack-ui/core/overlay/creator";
import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  type ReactNode,
} from "react";
import { View } from "react-native";
import { create } from "zustand";
import { Layer, type LayerName } from "./Layer.component";

const HostLayer = createContext<LayerName>("sheet");

/**
 * What each open portal shows, oldest first. gluestack hands content to its host a moment late,
 * which would throw a text field's caret to the end and leave a closed sheet to be tapped.
 */
const useContents = create<
  Partial<Record<LayerName, ReadonlyMap<string, ReactNode>>>
>(() => ({}));

function place(layer: LayerName, id: string, content: ReactNode) {
  const contents = new Map(useContents.getState()[layer]);
  if (content === null) contents.delete(id);
  else contents.set(id, content);
  useContents.setState({ [layer]: contents });
}

function Content({ layer, id }: { layer: LayerName; id: string }) {
  const contents = useContents((layers) => layers[layer]);
  if (!contents?.has(id)) return null;
  return (
    <Layer name={layer} index={[...contents.keys()].indexOf(id)}>
      {contents.get(id)}
    </Layer>
  );
}

/**
 * Draws its children over the nearest host. They see the host's React context, not the caller's.
 * gluestack's Modal and Actionsheet would hide Duress from the keyboard and from screen readers.
 */
export function Portal({ children }: { children: ReactNode }) {
  const id = useId();
  const layer = use(HostLayer);
  useLayoutEffect(() => place(layer, id, children), [layer, id, children]);
  useLayoutEffect(() => () => place(layer, id, null), [layer, id]);
  return (
    <Overlay isOpen isKeyboardDismissable={false}>
      <Content layer={layer} id={id} />
    </Overlay>
  );
}

/** A portal opened among its children covers them, and nothing else. */
export function PortalHost({
  layer = "sheet",
  children,
}: {
  layer?: LayerName;
  children: ReactNode;
}) {
  return (
    <View className="flex-1" collapsable={false}>
      <HostLayer value={layer}>
        <OverlayProvider>{children}</OverlayProvider>
      </HostLayer>
    </View>
  );
}

export function useHasPortal(): boolean {
  return useContents((layers) =>
    Object.values(layers).some((contents) => contents.size > 0)
  );
}
