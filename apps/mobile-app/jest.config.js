const shippedAsSource = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "nativewind",
  "phosphor-react-native",
  "@shopify/flash-list",
  "@gluestack-ui",
];

function projectFor(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/empty.js",
      "^@/(.*)$": "<rootDir>/$1",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${shippedAsSource.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: ["android", "ios"].map(projectFor),
  // A first render also transforms React Native, which takes minutes on a cold cache and a busy machine.
  testTimeout: 300_000,
};
