import type { IceServer } from "@nurse-call/models";

/** The site's own TURN server, for networks on which two phones cannot reach each other. */
export function iceServersFrom({
  NURSE_CALL_TURN_URL: urlList,
  NURSE_CALL_TURN_USERNAME: username,
  NURSE_CALL_TURN_PASSWORD: credential,
}: NodeJS.ProcessEnv): IceServer[] {
  if (!urlList) return [];
  const urls = urlList.split(",").map((url) => url.trim());
  if (!urls.every((url) => /^turns?:[^\s/]+$/.test(url)))
    throw new Error(
      "NURSE_CALL_TURN_URL must look like turn:turn.hospital.example:3478."
    );
  if (!username || !credential)
    throw new Error(
      "NURSE_CALL_TURN_URL also needs NURSE_CALL_TURN_USERNAME and NURSE_CALL_TURN_PASSWORD."
    );
  return [{ urls, username, credential }];
}
