export const shell = {
  appName: "Nurse Call",
  home: "Home",
  navigation: "Main",
  offline: "Offline – showing last known data",
  withBadge: "{{label}}, {{count}} waiting",
  notFound: { title: "There is no such page", action: "Go to Home" },
  crashed: {
    title: "This screen could not be shown",
    body: "Try again. If it keeps happening, tell your administrator.",
  },
  notice: {
    shift_ending: "Your shift ends at {{endsAt}}: {{label}}",
    shift_ended: "Your shift has ended, and alerts for {{label}} have stopped",
    shift_changed: "{{by}} changed your shift: {{label}}",
    covering: "You are covering {{label}} for {{name}} until {{endsAt}}",
    break_over: "Your break is over. Calls for {{label}} come to you again",
    call_point_faulty: "Call point not responding: {{label}}",
    rooms_uncovered: "Nobody can be reached for {{ward}}: {{rooms}}",
    notification_test: "Test alert received. Alerts reach this device",
  },
  dismissNotice: "Dismiss notice",
  settings: {
    title: "Settings",
    lead: "Shift lead",
    admin: "Administrator",
    logOut: "Log out",
    logOutHint:
      "Logging out ends the shift that you started here, and hands back any calls you hold.",
  },
  signIn: {
    title: "Sign in",
    tagline: "Calls reach the right person, and none is left waiting.",
    username: "Username",
    password: "Password",
    wrong: "That username and password do not match. Check them and try again.",
    notMember: "Ask your administrator for access",
    needsSetup: "This server has no site yet",
    needsSetupBody:
      "Open the set-up link that the server printed when it started. It creates your site and its administrator.",
    expired: "You were signed out. Sign in again to receive calls.",
    demo: "Try the demo as",
  },
};
