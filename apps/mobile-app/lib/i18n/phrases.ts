import {
  decodePhrase,
  translatePhrase,
  type SentPhrase,
} from "@nurse-call/models";
import i18next from "i18next";

/** What the server said, in the app's language. A code that this release lacks reads as `message`. */
export function wordAnswer({
  phrase,
  message,
}: {
  phrase?: SentPhrase | undefined;
  message: string;
}): string {
  return (phrase && translatePhrase(i18next, phrase)) ?? message;
}

export function wordPhrase(phrase: SentPhrase): string {
  return wordAnswer({ phrase, message: phrase.code });
}

/** A form's error is a code when a schema gave it, and otherwise already words. */
export function wordFieldError(message: string): string {
  return wordAnswer({ phrase: decodePhrase(message), message });
}
