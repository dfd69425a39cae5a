/** What both apps start i18next with. */
export function i18nOptions<Catalogue>(en: Catalogue) {
  return {
    lng: "en",
    fallbackLng: "en",
    resources: { en: { translation: en } },
    initAsync: false,
    // React draws every value as text.
    interpolation: { escapeValue: false },
  };
}

export const helpWords = { hand: "Need a hand", team: "Emergency team" };

/** By the unit that `durationOf` picks. */
export const durationWords = {
  seconds: "{{seconds}} s",
  minutes: "{{minutes}} min",
  hours: "{{hours}} h {{minutes}} min",
};
