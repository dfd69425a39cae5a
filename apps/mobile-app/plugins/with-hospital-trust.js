const { copyFileSync, mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require("expo/config-plugins");

function securityConfig({ caFile, allowHttp }) {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowHttp}">
    <trust-anchors>
      <certificates src="system" />${caFile ? '\n      <certificates src="@raw/hospital_ca" />' : ""}
    </trust-anchors>
  </base-config>
</network-security-config>
`;
}

function writeResources(main, options) {
  for (const folder of ["res/xml", "res/raw", "../debug/res/xml"]) {
    mkdirSync(path.join(main, folder), { recursive: true });
  }
  if (options.caFile)
    copyFileSync(options.caFile, path.join(main, "res/raw/hospital_ca.pem"));
  writeFileSync(
    path.join(main, "res/xml/network_security_config.xml"),
    securityConfig(options)
  );
  // A development build loads its code from Metro over plain HTTP.
  writeFileSync(
    path.join(main, "../debug/res/xml/network_security_config.xml"),
    securityConfig({ ...options, allowHttp: true })
  );
}

/** Android release builds trust no authority that a user installs, so the hospital's own is built in. */
module.exports = function withHospitalTrust(config, options) {
  const withResources = withDangerousMod(config, [
    "android",
    (mod) => {
      writeResources(
        path.join(mod.modRequest.platformProjectRoot, "app/src/main"),
        options
      );
      return mod;
    },
  ]);
  return withAndroidManifest(withResources, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults
    );
    application.$["android:networkSecurityConfig"] =
      "@xml/network_security_config";
    return mod;
  });
};
