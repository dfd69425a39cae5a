import type { ComponentType } from "react";

/** Between the profile and Log out, in the order shown. */
export const settingsSections: ComponentType[] = [];
