const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./global.css",
  configPath: "./tailwind.config.ts",
  // The browser's rem, so that `min-h-12` is 48 points on a phone too.
  inlineRem: 16,
});
