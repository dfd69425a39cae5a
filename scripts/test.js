// npm test                     every suite
// npm test -- api calls        one suite (api, mobile-app, e2e, ...), with arguments for its runner
import { findChromium } from "./chromium.js";
import { announce, npm, tryNpm } from "./run.js";

const NO_CHROMIUM = `
The browser tests need Chromium. Do one of these, then run npm test again:
  Debian            sudo apt-get install chromium
  any system        npx playwright install --with-deps chromium
  already have one  set CHROMIUM_PATH to the full path of its executable`;

function provideChromium() {
  if (findChromium()) return;
  if (!process.env.CHROMIUM_PATH) {
    announce("No Chromium found: downloading Playwright's");
    tryNpm([
      "exec",
      "--no",
      "--",
      "playwright",
      "install",
      "--no-shell",
      "chromium",
    ]);
  }
  if (findChromium()) return;
  console.error(NO_CHROMIUM);
  process.exit(1);
}

const [suite, ...args] = process.argv.slice(2);
const withBrowser = !suite || suite === "e2e";

if (withBrowser) {
  provideChromium();
  npm(["run", "build"]);
}
if (suite !== "e2e") {
  announce("Server and component tests");
  const scope = suite
    ? [`--workspace=@nurse-call/${suite}`]
    : ["--workspaces", "--if-present"];
  npm(["test", ...scope, "--", ...args]);
}
if (withBrowser) {
  announce("Browser tests");
  npm(["exec", "--no", "--", "playwright", "test", ...args]);
}
