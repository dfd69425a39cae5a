import { englishPhrases } from "@nurse-call/models";
import { common } from "./common";
import { duress } from "./duress";
import { phone } from "./phone";
import { reports } from "./reports";
import { requests } from "./requests";
import { messages } from "./messages";
import { voice } from "./voice";
import { setup } from "./setup";
import { shell } from "./shell";
import { importing } from "./importing";
import { shifts } from "./shifts";
import { roster } from "./roster";

export const en = {
  common,
  phone,
  duress,
  setup,
  shell,
  voice,
  messages,
  shifts,
  roster,
  importing,
  requests,
  reports,
  /** What the server and the schemas say, by code. */
  phrases: englishPhrases,
  /** A timeline's wording, by entity type and then action. */
  audit: {
    nurse_call: requests.audit,
    duress: duress.audit,
    ...reports.audit,
  },
  /** Why a round of alerts went out, by entity type and then reason. */
  alertRound: {
    nurse_call: requests.round,
    duress: duress.round,
  },
};
