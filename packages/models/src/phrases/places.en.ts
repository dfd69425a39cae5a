/** Where someone in duress is. */
export const placePhrases = {
  place: {
    room: "{{ward}}, room {{room}}",
    rooms: "{{ward}}, rooms {{rooms}}",
    unknown: "Location unknown",
  },
} as const;
