import { TESTS } from "./base.js";

/** What each folder of the API may import: `uses` freely, `types` with `import type` only. */
const API_LAYERS = {
  cli: {
    uses: [
      "server",
      "demo",
      "routes",
      "controllers",
      "realtime",
      "scheduler",
      "services",
      "rules",
      "repositories",
      "db",
      "lib",
    ],
  },
  server: {
    uses: [
      "demo",
      "routes",
      "controllers",
      "realtime",
      "scheduler",
      "services",
      "rules",
      "repositories",
      "db",
      "lib",
    ],
  },
  demo: {
    uses: ["services", "rules", "repositories", "lib"],
    types: ["server", "realtime", "db"],
  },
  routes: { uses: ["controllers", "lib"], types: ["services"] },
  controllers: { uses: ["services", "lib"] },
  realtime: { uses: ["services", "lib"], types: ["rules", "db"] },
  scheduler: { uses: ["services", "lib"], types: ["rules"] },
  services: { uses: ["rules", "repositories", "lib"], types: ["db"] },
  repositories: { uses: ["db", "lib"], types: ["rules"] },
  db: { uses: ["lib"], types: ["rules"] },
  lib: { uses: [] },
  rules: { uses: [] },
};

/** What each folder of the staff app may import. */
const APP_LAYERS = {
  app: [
    "components/advanced",
    "components/basic",
    "components/ui",
    "services",
    "lib",
  ],
  "components/advanced": [
    "components/basic",
    "components/ui",
    "services",
    "lib",
  ],
  "components/basic": ["components/ui", "lib"],
  "components/ui": ["lib"],
  services: ["lib"],
  lib: [],
};

/** Open to every layer: how to say no to a caller, and set arithmetic. */
const SHARED_MODULES = "rules/(refusal|sets)";

function restrict(files, patterns) {
  return {
    files: [files],
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

const noClientInApi = {
  regex: "^@nurse-call/api-client",
  message: "The API never imports its client.",
};

const onlyTypesOfApi = {
  regex: "^@nurse-call/api(/|$)",
  allowTypeImports: true,
  message: "Only the API's types may leave it.",
};

const onlyModels = {
  regex: "^(?!\\.|@nurse-call/models$)",
  message: "Rules are pure: they import the models and each other.",
};

const appImports = [
  onlyTypesOfApi,
  {
    regex: "(^|/)\\.\\.(/|$)",
    message: "Import from another folder by @/, so that its layer shows.",
  },
  {
    regex: "^phosphor-react-native$",
    allowTypeImports: true,
    message: "Import each icon from its own file: the barrel adds 1 MB.",
  },
];

const onlyTheKitsList = {
  regex: "^@shopify/flash-list$",
  message: "Use the kit's List, which survives being covered in a browser.",
};

const onlyTheKitsPressable = {
  regex: "^(react-native(-web|-gesture-handler)?|expo-router)$",
  importNamePattern: "^(Pressable|Touchable.*|.*Button|Switch|Link)$",
  message:
    "Use components/ui/Pressable.component: it turns away a tap that was meant for something else.",
};

const onlyServicesCallTheApi = {
  regex: "^(@nurse-call/api-client(/|$)|@/services/api/api$)",
  allowImportNames: ["ApiError", "UnreachableError", "isTransient"],
  message: "Only services/ calls the API.",
};

function appLayerImports(layer) {
  const closed = Object.keys(APP_LAYERS)
    .filter((other) => other !== layer && !APP_LAYERS[layer].includes(other))
    .map((other) => ({
      regex: `^@/${other}(/|$)`,
      message: `${layer} may not import ${other}.`,
    }));
  return [
    ...appImports,
    ...closed,
    ...(layer === "services" ? [] : [onlyServicesCallTheApi]),
  ];
}

function apiLayerConfig([layer, { uses, types = [] }]) {
  const closed = Object.keys(API_LAYERS)
    .filter((other) => other !== layer && !uses.includes(other))
    .map((other) => ({
      regex: `^(\\.\\./)+(?!${SHARED_MODULES}$)${other}(/|$)`,
      allowTypeImports: types.includes(other),
      message: `${layer} may not import ${other}.`,
    }));
  return restrict(`apps/api/src/${layer}/**`, [
    ...closed,
    layer === "rules" ? onlyModels : noClientInApi,
  ]);
}

export const importDirection = [
  ...Object.entries(API_LAYERS).map(apiLayerConfig),
  {
    files: ["apps/api/src/rules/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": [
        "error",
        {
          object: "Date",
          property: "now",
          message: "Rules are given the time.",
        },
      ],
    },
  },
  restrict("packages/{models,config}/**", [
    { regex: "^@nurse-call/", message: "This package is a leaf." },
  ]),
  restrict("{packages/api-client,apps/web-app}/**", [onlyTypesOfApi]),
  restrict("apps/mobile-app/**", [
    ...appImports,
    onlyTheKitsList,
    onlyTheKitsPressable,
  ]),
  ...Object.keys(APP_LAYERS).map((layer) =>
    restrict(`apps/mobile-app/${layer}/**`, [
      ...appLayerImports(layer),
      onlyTheKitsList,
      onlyTheKitsPressable,
    ])
  ),
  restrict("apps/mobile-app/components/basic/List.component.tsx", [
    ...appLayerImports("components/basic"),
    onlyTheKitsPressable,
  ]),
  restrict(
    "apps/mobile-app/components/ui/Pressable.component.tsx",
    appLayerImports("components/ui")
  ),
];
