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
    demo: "Try the demo as",
  },
};
