export const phone = {
  queue: {
    taken: "Taken by {{name}}",
    refused: {
      accept: "The call was not accepted. {{reason}}",
      complete: "The call was not completed. {{reason}}",
      help: "Help was not called, and nobody has been told. {{reason}}",
      join: "Your answer was not taken. {{reason}}",
      arrive: "Your arrival was not recorded. {{reason}}",
      raise:
        "Your request was not raised, and nobody has been told. {{reason}}",
    },
    full: "Too many actions are waiting to be sent. Find a connection first.",
    notSaved: "This phone is offline and its storage is full.",
  },
  action: {
    accept: "Accept",
    join: "I'm coming",
    decline: "Can't attend",
    respond: "Responding",
    snooze: "Snooze 5 min",
  },
  channel: {
    duress: "Duress",
    emergency: "Emergency calls",
    call: "Voice calls",
    urgent: "Urgent calls",
    assistance: "Assistance calls",
    routine: "Routine calls",
    lost_link: "Not receiving alerts",
    notice: "Shift notices",
    message: "Messages",
  },
  push: {
    duress: "Duress: {{name}} needs help",
    duressTest: "Duress test",
    notAccepted: "The call was not accepted",
    acceptQueued: "Your Accept is queued",
    acceptQueuedBody: "It will be sent when the connection is back.",
    notResponded: "Your response was not sent",
    goAnyway: "There is no connection, so nobody knows that you are coming.",
  },
  duty: {
    onShift: "On shift",
    inCall: "In a voice call",
    onShiftBody: "Nurse Call keeps running so that alerts reach you.",
    notReceiving: "Not receiving alerts",
    openAgain: "Open Nurse Call to receive them again.",
    outOfOrder: "Alerts and Duress do not work",
    checkRooms: "Check your rooms yourself, and tell your shift lead.",
    findWifi: "Move to where there is Wi-Fi, or tell your shift lead.",
  },
  readiness: {
    notifications: "Notifications are off",
    permission: {
      undecided: "Alerts cannot reach you when the app is out of view.",
      denied:
        "Alerts cannot reach you when the app is out of view. Allow notifications in the settings.",
      deniedInBrowser:
        "Alerts cannot reach you when this page is out of view. Allow notifications from the icon beside the address.",
      unsupported:
        "This browser cannot show them here, so keep this page in view. They need the server's https address.",
    },
    sound: "Alerts are muted",
    soundBody:
      "Turn sound back on for Nurse Call's notifications, and turn off total silence.",
    battery_optimisation: "The phone may put this app to sleep",
    batteryOptimisationBody:
      "Let it run in the background, or alerts can stop in your pocket.",
    low_battery: "The battery is low",
    lowBatteryBody: "{{percent}}% left. Charge this phone or swap it.",
    allow: "Allow notifications",
    allowBackground: "Let it run",
    openSettings: "Open settings",
    checkAgain: "Check again",
    soundLocked: "Sound is off. Tap here to turn it on.",
    stayOpen: "Keep this app open on shift",
    stayOpenInBrowser:
      "In a phone's browser, alerts arrive only while this page is open and the screen is on.",
    stayOpenOnIos:
      "On an iPhone or iPad, alerts arrive only while this app is on the screen.",
  },
  test: {
    title: "Alerts",
    send: "Test notification",
    hint: "The server sends it after 5 seconds, so you can lock the screen first.",
    hintStayOpen: "The server sends it after 5 seconds. Keep this app open.",
    waiting: "Sent. It should arrive in 5 seconds.",
    arrived: "The test arrived. Did you hear it?",
    arrivedBody: "If not, turn the volume up and test again.",
    notPassed: "The test did not pass",
    notPassedBody:
      "It reached the app, but you could miss a real alert. {{faults}}.",
    missing: "The test did not arrive",
    missingBody:
      "Real alerts may not reach you either. Check the Wi-Fi and test again.",
  },
  server: {
    title: "Server",
    none: "Choose a server",
    change: "Change server",
    current: "This phone uses {{address}}.",
    address: "Server address",
    addressHint:
      "Scan your site's QR code with the camera, or type its address.",
    invalid: "Enter an address such as https://nursecall.example.org",
    use: "Use this server",
    useAndLogOut: "Log out and use this server",
    trust:
      "Your password and your calls will go to this address. Continue only if it is your site's.",
    insecure: "This address is not encrypted",
    insecureBody:
      "Others on the network could read passwords and patients' details.",
    notAnswering:
      "No Nurse Call server answered there. Check the address and the Wi-Fi.",
    connectPhone: "Connect a phone",
    scan: "Scan this with the phone's camera to point the Nurse Call app at this server.",
    openApp: "Open in the Nurse Call app",
    useBrowser: "Continue in the browser",
  },
};
