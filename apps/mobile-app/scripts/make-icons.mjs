// Draws assets/*.png: a bell with a cross cut out of it. Run with `npm run icons`.
import { writeFileSync } from "node:fs";
import { PNG } from "pngjs";
import { themes } from "@nurse-call/config";

const SUBSAMPLES = [1 / 8, 3 / 8, 5 / 8, 7 / 8];

const inDisc = (x, y, centreY, radius) => Math.hypot(x, y - centreY) <= radius;

/** A box centred on the vertical axis, with round corners. */
function inBox(x, y, centreY, halfWidth, halfHeight, radius) {
  const outX = Math.max(Math.abs(x) - halfWidth + radius, 0);
  const outY = Math.max(Math.abs(y - centreY) - halfHeight + radius, 0);
  return Math.hypot(outX, outY) <= radius;
}

/** Both coordinates run from -1 to 1. */
function inBell(x, y) {
  const flare = 0.62 + 0.6 * Math.max(0, y - 0.05) ** 2;
  const body =
    inDisc(x, y, -0.22, 0.62) ||
    (y >= -0.22 && y <= 0.52 && Math.abs(x) <= flare);
  const cross =
    inBox(x, y, -0.1, 0.34, 0.11, 0.04) || inBox(x, y, -0.1, 0.11, 0.34, 0.04);
  const rim = inBox(x, y, 0.54, 0.86, 0.09, 0.09);
  const clapper = y > 0.72 && inDisc(x, y, 0.72, 0.24);
  return (body && !cross) || rim || clapper || inDisc(x, y, -0.86, 0.12);
}

const channelsOf = (hex) => [...Buffer.from(hex.slice(1), "hex")];

function draw(name, { size, share, colour, ground }) {
  const png = new PNG({ width: size, height: size });
  const toUnit = (pixel) => ((2 * pixel) / size - 1) / share;
  const ink = channelsOf(colour);
  const paper = ground && channelsOf(ground);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const hits = SUBSAMPLES.flatMap((down) =>
        SUBSAMPLES.filter((across) =>
          inBell(toUnit(column + across), toUnit(row + down))
        )
      );
      const cover = hits.length / SUBSAMPLES.length ** 2;
      const pixel = paper
        ? [
            ...ink.map(
              (level, index) => level * cover + paper[index] * (1 - cover)
            ),
            255,
          ]
        : [...ink, 255 * cover];
      png.data.set(pixel.map(Math.round), (row * size + column) * 4);
    }
  }
  writeFileSync(
    new URL(`../assets/${name}.png`, import.meta.url),
    PNG.sync.write(png)
  );
}

const { accent, onAccent } = themes.light;
draw("icon", { size: 1024, share: 0.62, colour: onAccent, ground: accent });
draw("adaptive-icon", { size: 1024, share: 0.44, colour: onAccent });
draw("notification-icon", { size: 96, share: 0.92, colour: "#FFFFFF" });
