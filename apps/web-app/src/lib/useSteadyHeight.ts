import { useEffect, useRef, useState } from "react";
import { DOUBLE_TAP_MS } from "./useSettled";

/** Holds an element's height just after any tap, so that a second one lands on the same thing. */
export function useSteadyHeight() {
  const ref = useRef<HTMLElement>(null);
  const [height, setHeight] = useState<number>();
  useEffect(() => {
    let release: ReturnType<typeof setTimeout>;
    function hold() {
      setHeight(ref.current?.getBoundingClientRect().height);
      clearTimeout(release);
      release = setTimeout(() => setHeight(undefined), DOUBLE_TAP_MS);
    }
    document.addEventListener("click", hold, true);
    return () => {
      document.removeEventListener("click", hold, true);
      clearTimeout(release);
    };
  }, []);
  return { ref, style: { height } };
}
