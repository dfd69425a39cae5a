import { common } from "./common";
import { phone } from "./phone";
import { requests } from "./requests";
import { shell } from "./shell";
import { importing } from "./importing";
import { shifts } from "./shifts";

export const en = {
  common,
  phone,
  shell,
  shifts,
  importing,
  requests,
  /** A timeline's wording, by entity type and then action. */
  audit: {
    nurse_call: requests.audit,
  },
  /** Why a round of alerts went out, by entity type and then reason. */
  alertRound: {
    nurse_call: requests.round,
  },
};
