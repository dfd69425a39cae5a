export * from "./css-variables";
export * from "./i18n";
export * from "./icons";

/** The calm ground, so that the alarm colours are the only loud thing on a screen. */
export const themes = {
  light: {
    page: "#FFFFFF",
    card: "#FBF6E9",
    line: "#DDD8C8",
    ink: "#01130A",
    muted: "#56605A",
    accent: "#90C67C",
    onAccent: "#01130A",
    tint: "#E3F0AF",
    accentText: "#2B6E14",
    dangerText: "#B71C1C",
    dangerTint: "#FDE8E6",
    warningText: "#7A4300",
    warningTint: "#FFEFCF",
  },
  dark: {
    page: "#0B130E",
    card: "#18231C",
    line: "#33423A",
    ink: "#F4F1E6",
    muted: "#A9B5AD",
    accent: "#90C67C",
    onAccent: "#01130A",
    tint: "#2A3F22",
    accentText: "#A9DB95",
    dangerText: "#FF9B93",
    dangerTint: "#3F1715",
    warningText: "#FFCB7A",
    warningTint: "#3A2A0C",
  },
} as const;

export type ThemeColour = keyof typeof themes.light;

/** The same in light and dark: a priority must never look like another. */
export const alarmColours = {
  duress: { fill: "#C81E1E", text: "#FFFFFF" },
  emergency: { fill: "#C81E1E", text: "#FFFFFF" },
  urgent: { fill: "#F57C00", text: "#01130A" },
  assistance: { fill: "#FFD60A", text: "#01130A" },
  routine: { fill: "#1D5FD1", text: "#FFFFFF" },
} as const;

export const radii = { control: 12, card: 16, sheet: 20 } as const;

export const touchTargets = { standard: 48, critical: 64 } as const;

const alarms = {
  duress: alarmColours.duress.fill,
  onDuress: alarmColours.duress.text,
  emergency: alarmColours.emergency.fill,
  onEmergency: alarmColours.emergency.text,
  urgent: alarmColours.urgent.fill,
  onUrgent: alarmColours.urgent.text,
  assistance: alarmColours.assistance.fill,
  onAssistance: alarmColours.assistance.text,
  routine: alarmColours.routine.fill,
  onRoutine: alarmColours.routine.text,
};

/** Every colour of a theme under one name each, as the class names use them. */
export const palettes = {
  light: { ...themes.light, ...alarms },
  dark: { ...themes.dark, ...alarms },
};

export type Colour = keyof typeof palettes.light;

/** A patient and their nurse see the same word for the same call. */
export const nurseCallWords = {
  priority: {
    emergency: "Emergency",
    urgent: "Urgent",
    assistance: "Assistance",
    routine: "Routine",
  },
  reason: {
    toilet: "Toilet",
    pain: "Pain",
    medication: "Medication",
    drink: "Drink",
    fall: "Fall",
    iv: "IV drip",
    breathing: "Breathing",
    comfort: "Comfort",
    other: "Other",
  },
};
