import { toQR } from "toqr";

const QUIET_ZONE = 4;

/** A QR code as an SVG path, in a square `side` units wide. */
export function qrShape(value: string): { side: number; path: string } {
  const modules = toQR(value);
  const width = Math.sqrt(modules.length);
  const squares = Array.from(modules, (dark, index) =>
    dark
      ? `M${(index % width) + QUIET_ZONE} ${Math.floor(index / width) + QUIET_ZONE}h1v1h-1z`
      : ""
  );
  return { side: width + 2 * QUIET_ZONE, path: squares.join("") };
}
