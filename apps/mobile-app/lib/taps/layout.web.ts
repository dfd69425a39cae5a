import type { ControlView, Place } from "./layout.types";

/** The listener runs before the browser can hand over another tap. */
export function onLayoutChange(listener: () => void): () => void {
  const observer = new MutationObserver(listener);
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ["class", "style"],
  });
  return () => observer.disconnect();
}

const elementOf = (view: ControlView) => view as unknown as HTMLElement;

/** Good for one layout: it remembers the parents that controls share. */
export function placeFinder() {
  const corners = new Map<Element, [number, number]>();
  const cornerOf = (element: Element | null): [number, number] => {
    if (!(element instanceof HTMLElement)) return [0, 0];
    let corner = corners.get(element);
    if (!corner) {
      const [left, top] = cornerOf(element.offsetParent);
      corner = [left + element.offsetLeft, top + element.offsetTop];
      corners.set(element, corner);
    }
    return corner;
  };
  return (view: ControlView): Place | undefined => {
    const element = elementOf(view);
    const [left, top] = cornerOf(element);
    return [left, top, left + element.offsetWidth, top + element.offsetHeight];
  };
}

/** For whatever drives the page faster than a person. `aria-disabled` would be read out, and drop the focus. */
export function publishReadyAt(view: ControlView, readyAt: number): void {
  elementOf(view).dataset.readyAt = String(readyAt);
}
