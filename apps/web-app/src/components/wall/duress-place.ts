import { translateLocation, type WallDuress } from "@nurse-call/models";
import i18next from "i18next";

export function placeOfDuress({
  place,
  placeParts,
}: WallDuress): string | null {
  return placeParts ? translateLocation(i18next, placeParts) : place;
}
