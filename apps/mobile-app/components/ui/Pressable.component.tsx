import { use, useLayoutEffect, useRef } from "react";
import {
  Pressable as NativePressable,
  type GestureResponderEvent,
  type PressableProps as NativePressableProps,
  type View,
} from "react-native";
import { CAN_LAND_UNSEEN, FINGER_DOWN, isByFinger } from "@/lib/taps/finger";
import { isSettled, unsettle, watch, type Control } from "@/lib/taps/settling";
import { LayerContext } from "./Layer.component";

export interface PressableProps extends Omit<
  NativePressableProps,
  "onTouchStart" | "onPointerDown" | "ref"
> {
  /** What a tap would act on, if that can change in place. By default its `aria-label`. */
  subject?: string;
  /** Takes one tap straight after another, as a stepper does. Ticks, switches and tabs do by default. */
  repeatable?: boolean;
  /** Takes every tap, whatever has just happened. Only for calling for help. */
  immediate?: boolean;
}

const REPEATABLE_ROLES = ["checkbox", "radio", "switch", "tab"];

function SettlingPressable({
  subject,
  repeatable,
  onPress,
  ...props
}: PressableProps) {
  const view = useRef<View>(null);
  const control = useRef<Control>({ view: null, layer: 0, readyAt: 0 }).current;
  /** Whether the finger that is down came down on what its owner saw. */
  const aimed = useRef<boolean>(undefined);
  const layer = use(LayerContext);
  const meaning = subject ?? props["aria-label"];

  useLayoutEffect(() => {
    control.view = view.current;
    control.layer = layer;
    return watch(control);
  }, [control, layer]);
  useLayoutEffect(() => {
    unsettle(control);
    aimed.current &&= false;
  }, [control, meaning]);

  const aim = () => {
    aimed.current = isSettled(control);
  };
  const press = (event: GestureResponderEvent) => {
    const wasAimed = aimed.current;
    aimed.current = undefined;
    if (isByFinger(event)) {
      if (!(wasAimed ?? (!CAN_LAND_UNSEEN || isSettled(control)))) return;
      if (!(repeatable ?? REPEATABLE_ROLES.includes(props.role ?? "")))
        unsettle(control);
    }
    onPress?.(event);
  };

  return (
    <NativePressable
      {...props}
      {...{ [FINGER_DOWN]: aim }}
      ref={view}
      onPress={press}
    />
  );
}

/**
 * The app's only pressable. One that has just appeared, moved, been uncovered, changed its subject or
 * been tapped swallows a tap, which was meant for something else. Keys and screen readers never wait.
 */
export function Pressable({ immediate, ...props }: PressableProps) {
  return immediate ? (
    <NativePressable {...props} />
  ) : (
    <SettlingPressable {...props} />
  );
}
