/** Why a request was turned down. */
export const refusalPhrases = {
  not_found: {
    address: "That address was not found.",
    assignment: "That assignment was not found.",
    call: "That call was not found.",
    certificate: "That certificate was not found.",
    conversation: "That conversation was not found.",
    correction: "That correction was not found.",
    device: "That device was not found.",
    duress_alert: "That duress alert was not found.",
    message: "That message was not found.",
    person: "That person was not found.",
    person_or_role: "That person or role was not found.",
    record: "That record was not found.",
    role: "That role was not found.",
    room: "That room was not found.",
    shift: "That shift was not found.",
    site: "That site was not found.",
    user: "That user was not found.",
    voicemail: "That voicemail was not found.",
    ward: "That ward was not found.",
  },
  server: {
    storage_full:
      "Not sent: the server's disk is full. Tell your lead, and seek help directly if it is urgent.",
    database_unavailable: "The server cannot reach its database. Try again.",
    timers_failing: "The server's timers are not running as they should.",
    server_error: "The server could not do that. Try again.",
  },
  access: {
    not_signed_in: "Sign in again to continue.",
    members: "Only signed-in staff can do that.",
    leads: "Only leads and administrators can do that.",
    admins: "Only administrators can do that.",
    call_points: "Only call points can do that.",
    displays: "Only wall boards can do that.",
    listen_only: "This key can only listen.",
    metrics_token:
      "Metrics need the server's NURSE_CALL_METRICS_TOKEN as the bearer token.",
    site_calls: "Only leads and administrators see the whole site's calls.",
  },
  request: {
    too_large: "That is too large. The limit is {{kilobytes}} KB.",
    not_json: "The request's body is not valid JSON.",
    duplicate: "That already exists.",
    key_reused:
      "This Idempotency-Key was already used for a different request.",
    key_not_uuid: "The Idempotency-Key must be a UUID.",
    bad_cursor: "Use the nextCursor of the last page.",
    bad_frame: "That frame was not understood.",
    report_stopped: "The report was stopped. Try again.",
    check_field: "Check {{field}}. It is not valid.",
  },
  account: {
    not_a_member: "Ask your administrator for access",
    wrong_credential: "That username or password is not right.",
    already_set_up: "This server is already set up. Sign in instead.",
    wrong_current_password: "That is not your current password.",
    link_spent:
      "This link has been used or has expired. Ask your administrator for a new one.",
    too_many_attempts:
      "Too many wrong passwords. Check it, wait a moment and try again.",
    bad_action: "This action is not valid.",
    sign_in_withdrawn: "This sign-in was withdrawn.",
    action_not_carried: "A sign-out cannot carry this action.",
    own_password: "Change your own password in Settings.",
    last_administrator:
      "This is the last administrator. Make someone else one first.",
    username_taken: "The username {{username}} is taken.",
  },
  directory: {
    reactivate_first: "Reactivate {{name}} first.",
    roles_changed: "The roles have just changed. Check the list again.",
    ward_has_rooms: "Deactivate or move the rooms of {{ward}} first.",
    room_exists_in_ward: "{{ward}} already has a room {{room}}.",
    room_has_call: "Room {{room}} has an unfinished call. Complete it first.",
    room_ambiguous: "More than one ward has a room {{room}}. Choose which one.",
    room_not_in_use: "Room {{room}} is not in use.",
    room_unknown: "There is no room {{room}}.",
    no_longer_in_use: "{{name}} is no longer in use.",
    no_longer_active: "{{name}} is no longer active.",
    deactivated: "{{name}} has been deactivated.",
    room_exists: "This room already exists.",
  },
  device: {
    reactivate_for_key: "Reactivate it before making a new key.",
    reactivate_for_pairing: "Reactivate it before pairing.",
  },
  nurse_call: {
    taken: "Taken by {{name}}",
    not_accepted: "Accept this call first.",
    held_by_other: "{{name}} has this call. Only they or a lead can do that.",
    held_by_you: "You have this call. Forward it to someone else.",
    forward_to_other: "Choose someone else to forward it to.",
    no_free_holder: "Nobody else who is free holds {{role}} now.",
    unknown_outcome: "Choose one of this site's outcomes.",
    completed: "This call is already completed.",
    no_help_asked: "Nobody has asked for help with this call.",
    own_help: "You asked for this help.",
    help_not_yours: "Only whoever asked for help, or a lead, can call it off.",
    help_asked_since:
      "{{name}} has asked for help with this call since. It is still open.",
    none_to_clear: "There is no call to clear.",
  },
  occupant: {
    no_discharge:
      "A discharge can be undone for 24 hours, while the room stays empty.",
    off_shift: "Start your shift to see or change who is in a room.",
    changed:
      "Somebody has just changed who is in this room. Check it, and try again.",
  },
  duress: {
    test_on_other_device: "Answer the test on the device that sent it.",
    respond_first: "Respond first, then resolve it.",
    only_raiser_cancels: "Only the person who raised this alert can cancel it.",
    only_raiser_moves:
      "Only the person who raised this alert can change where it is.",
    already_responding:
      "Someone is already on the way. Resolve it when you are safe.",
    too_late_to_cancel:
      "It is too late to cancel. Resolve it when you are safe.",
    reason_required: "The alert went out. Say why you are cancelling it.",
    respond_to_own: "You cannot respond to your own alert.",
    decline_own: "This is your own alert. Cancel or resolve it.",
    already_resolved: "This alert is already resolved.",
    already_cancelled: "This alert is already cancelled.",
  },
  shift: {
    ends_before_start: "A shift must end after it starts.",
    end_passed: "That end time has already passed.",
    too_long: "A shift can be at most {{count}} days long.",
    not_under_way:
      "{{name}} is over, and next starts at {{time}}. Choose the shift that is under way.",
    not_started: "This shift has not started yet.",
    cover_by_other: "Choose someone else to cover.",
    not_on_shift: "{{name}} is not on shift.",
    on_break: "{{name}} is on a break.",
    over: "This shift has ended. Start a new one.",
    extend_later: "Choose a time after the shift's present end.",
    shorten_earlier: "Choose a time before the shift's present end.",
    only_lead_changes: "Only a lead can change someone else's shift.",
  },
  roster: {
    copy_to_later: "Choose a date after the days that you are copying.",
    move_to_other: "Choose someone else to take the rooms.",
    rooms_not_held: "{{name}} no longer has all of those rooms.",
    not_on_shift_then: "{{name}} is not on shift then.",
  },
  message: {
    no_reader: "Nobody else here is active any more.",
    not_yours: "You can edit only your own messages.",
    too_late_to_edit:
      "A message can be edited for 2 minutes. Send a new one instead.",
    not_in_thread: "You are not in this conversation.",
    no_recipient: "Choose somebody to send it to.",
  },
  voice_call: {
    not_for_you: "This call is not for you.",
    not_ringing: "This call is no longer ringing for you.",
    only_caller_skips: "Only the caller can try the next holder.",
    no_other_holder: "There is nobody else free to ring.",
    answered: "This call was answered.",
    yourself: "You cannot call yourself.",
    not_a_party: "You were not part of this call.",
    other_device: "This device is not in that call.",
  },
  voicemail: {
    already_left: "This call already has a voicemail.",
    not_multipart: "Send the voicemail as multipart/form-data.",
    wrong_format: "A voicemail is AAC in MP4, or Opus in WebM.",
    only_caller: "Only the caller can leave a voicemail.",
    no_recipient: "There is nobody to leave a voicemail for.",
    not_in_inbox: "This voicemail is not in your inbox.",
    private: "Only its sender and its recipient can hear a voicemail.",
  },
  file: {
    too_large: "That file is too large. The limit is {{megabytes}} MB.",
    too_large_to_read: "That file is too large to read. Split it in two.",
    unpacks_too_large:
      "That workbook unpacks to more than {{megabytes}} MB. Save the sheet as CSV.",
    too_many_people: "Import at most {{count}} people at a time.",
    empty: "That file is empty.",
    no_rows: "That file has no rows under its header.",
    missing_columns:
      "The header row needs these columns too: {{titles}}. The template shows the layout.",
    several_sheets:
      "More than one sheet has these columns. Save each sheet as its own file.",
    repeated_column:
      "Row {{row}} has two columns called {{title}}. Remove one.",
    open_quote: "Row {{row}} has a quotation mark that is not closed.",
    unreadable:
      "That file could not be read. Save it as CSV or as an Excel workbook (.xlsx), without a password.",
    too_many_rows:
      "That file has more than {{count, number}} rows. Split it in two.",
  },
} as const;
