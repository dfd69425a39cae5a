import type { MiddlewareHandler } from "hono";
import { secureHeaders } from "hono/secure-headers";

const SELF = "'self'";
const NONE = "'none'";

const keepOutOfCaches: MiddlewareHandler = async (http, next) => {
  await next();
  if (!http.res.headers.has("Cache-Control"))
    http.res.headers.set("Cache-Control", "no-store");
};

/** No CORS header is ever sent: both web apps share the API's origin, and phones need none. */
export function securityHeaders(insistsOnTls: boolean): MiddlewareHandler[] {
  const headers = secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: [SELF],
      // react-native-web writes its styles into the page.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, "data:", "blob:"],
      fontSrc: [SELF, "data:"],
      // Voicemail is recorded into a blob, and fetched into one to be played.
      mediaSrc: [SELF, "data:", "blob:"],
      connectSrc: [SELF, "blob:"],
      objectSrc: [NONE],
      baseUri: [NONE],
      formAction: [SELF],
      frameAncestors: [NONE],
    },
    permissionsPolicy: { microphone: ["self"], camera: [], geolocation: [] },
    strictTransportSecurity: insistsOnTls && "max-age=31536000",
    xFrameOptions: "DENY",
    // Browsers have dropped these.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  return [headers, keepOutOfCaches];
}
