const { readdirSync } = require("node:fs");
const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

const MAY_IMPORT = {
  rules: [],
  theme: [],
  components: ["theme"],
  services: ["rules"],
  store: ["services", "rules"],
  domains: ["store", "services", "rules", "components", "theme"],
};
const layers = Object.keys(MAY_IMPORT);
const domains = readdirSync(`${__dirname}/src/domains`);

const zones = [
  { target: "./src", from: "./app" },
  { target: "./app", from: "./src", except: ["./domains"] },
  ...layers.map((layer) => ({
    target: `./src/${layer}`,
    from: "./src",
    except: [layer, ...MAY_IMPORT[layer]].map((name) => `./${name}`),
  })),
  ...domains.map((domain) => ({
    target: `./src/domains/${domain}`,
    from: "./src/domains",
    except: [...new Set([`./${domain}`, "./shared"])],
  })),
];

const heavyIndexes = ["date-fns", "zod", "@expo/vector-icons", "@expo-google-fonts/inter"].map(
  (name) => ({ name, message: "Import the one part you need; the index ships everything." })
);

const notInHermes = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "ListFormat" },
  { property: "formatToParts" },
].map((entry) => ({ ...entry, message: "Hermes lacks this." }));

const iteratorHelper = {
  selector:
    "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]" +
    "[object.callee.object.name!='Object']" +
    "[property.name=/^(map|filter|reduce|some|every|find|forEach|flatMap|take|drop|toArray)$/]",
  message: "Hermes lacks iterator helpers. Spread into an array first.",
};
const colourLiteral = {
  selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
  message: "Colours come from the theme.",
};

module.exports = defineConfig([
  { ignores: ["dist", ".build", ".expo", "test-results", "android", "ios"] },
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      eqeqeq: "error",
      // These parse every imported library again, to find what the type check has found.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.{ts,tsx}"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
  { files: ["*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["app/**", "src/**"],
    ignores: ["**/__tests__/**"],
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones }],
      "no-restricted-imports": ["error", { paths: heavyIndexes }],
      "no-restricted-properties": [
        "error",
        ...notInHermes,
        { property: "localeCompare", message: "Use compareNames, which reuses one collator." },
      ],
      "no-restricted-syntax": ["error", iteratorHelper, colourLiteral],
    },
  },
  { files: ["src/theme/**"], rules: { "no-restricted-syntax": ["error", iteratorHelper] } },
  {
    files: ["src/rules/**"],
    ignores: ["**/__tests__/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: heavyIndexes, patterns: ["react*", "expo*", "@react-native*", "node:*"] },
      ],
    },
  },
]);
