const STAFF_LINE = "{{person}}";
const ROSTER_LINE = "{{name}} · {{assignment}} · {{date}} {{start}}–{{end}}";
const PLANNED = "{{name}} · {{assignment}} · {{date}} {{hours}}";

/** What an import says of one row. A column's title is as the file must spell it. */
export const importPhrases = {
  staff_row: {
    added: STAFF_LINE,
    added_lead: `${STAFF_LINE} · Lead`,
    added_admin: `${STAFF_LINE} · Administrator`,
    added_lead_admin: `${STAFF_LINE} · Lead · Administrator`,
    other_details: "{{name}} is already here with other details, which stay.",
    namesake:
      "{{name}} is taken to be {{member}} ({{username}}), who is already here.",
    deactivated: "{{name}} is here but cannot sign in, and stays so.",
    disabled: "{{name}} is disabled in the file, and gets no account.",
    disabled_but_here:
      "{{name}} is disabled in the file, but {{username}} can still sign in here. Open them in Staff and turn off Can sign in.",
    other_title:
      "There is no role “{{text}}”, so {{name}} is added without it.",
    no_name_column: "No column holds the names. Choose the one that does.",
    name_empty: "The name is empty.",
    not_yes_or_no: "Write yes or no under {{title}}, not “{{text}}”.",
    role_unknown: "There is no role “{{text}}”. Add it under Roles first.",
    username_repeated:
      "Row {{row}} also has the username {{username}}. Remove one, or give each its own Username.",
    username_taken:
      "The username {{username}} is taken. Give this person another under Username.",
  },
  roster_difference: {
    hours: `${PLANNED}. The file has {{instead}}.`,
    swapped: `${PLANNED}. No longer in the file, which has {{instead}} instead.`,
    moved: `${PLANNED}. The file has them on {{instead}} instead.`,
    day_off: `${PLANNED}. The file has leave or a day off.`,
    missing: `${PLANNED}. No longer in the file.`,
    outdated:
      "The roster has changed since this preview, so nothing was saved. Check the differences again.",
  },
  roster_row: {
    added: ROSTER_LINE,
    past: `${ROSTER_LINE}. This shift is already over.`,
    other_times: `${ROSTER_LINE}. They are on the roster for it with other times, which stay.`,
    ended: `${ROSTER_LINE}. They have already been on this shift, and it was ended.`,
    clocks_skip: "The clocks skip {{time}} on {{date}}.",
    remark: "This row also says “{{text}}”. Check that the shift is worked.",
    other_sheet:
      "The sheet “{{name}}” also has this assignment on {{date}}. Both are read.",
    column: {
      no_date:
        "No column holds the date. Say which one does, or add one called Date.",
      no_person:
        "No column holds the person. Say which one does, or add one called Person.",
      repeated:
        "Another column holds the same as “{{title}}”. Say which one to read.",
    },
    left_out: {
      open: "An open shift on {{date}}. Nobody is rostered for it.",
      time_off: "{{name}} is off on {{date}} ({{text}}).",
      word: "“{{text}}” is left out.",
      aside: "“{{text}}” is not a shift.",
      sheet: "The sheet “{{name}}” is not read.",
    },
    hours: {
      ambiguous:
        "“{{text}}” may be on a 12-hour clock. Say which hours are meant, or write them like 15:00.",
      long: "This shift lasts {{hours}} hours.",
      early: "This shift starts at {{time}}, in the night.",
    },
    end_date: {
      early: "With the end date “{{text}}”, the shift ends before it starts.",
      late: "With the end date “{{text}}”, the shift lasts more than {{days}} days.",
      no_time:
        "The end date “{{text}}” is not the day on which this shift ends. Give an end time, or a row for each day.",
    },
    person: {
      other_username:
        "“{{text}}” is rostered, but the row's username is that of {{name}}.",
      several: "More than one person is called “{{text}}”. Use their username.",
      deactivated: "The person “{{text}}” has been deactivated.",
      unknown: "There is no person called “{{text}}”.",
    },
    assignment: {
      missing: "The assignment is missing.",
      several:
        "More than one assignment is called “{{text}}”. Rename one of them.",
      deactivated: "The assignment “{{text}}” has been deactivated.",
      unknown: "There is no assignment called “{{text}}”.",
    },
    shift: {
      several: "More than one shift is called “{{text}}”. Rename one of them.",
      deactivated: "The shift “{{text}}” has been deactivated.",
      unknown: "There is no shift called “{{text}}”.",
    },
    date: {
      missing: "The date is missing.",
      no_month:
        "The date “{{text}}” lacks its month or year. Say which month the roster begins in.",
      ambiguous:
        "The date “{{text}}” could be {{dayFirst}} or {{monthFirst}}. Say whether the day or the month comes first, or write it year first.",
      unreadable: "“{{text}}” is not a date. Write it like 2027-01-31.",
      other_order:
        "“{{text}}” is not a date in the order chosen. Write it like 2027-01-31.",
    },
    start: {
      missing: "Give a shift, or the start time.",
      other_day: "The start is on {{other}}, but the date is {{date}}.",
      unreadable: "The start “{{text}}” is not a time. Write it like 07:30.",
    },
    end: {
      missing: "Give a shift, or the end time.",
      unreadable: "The end “{{text}}” is not a time. Write it like 07:30.",
    },
  },
} as const;
