import appConfig from "../app.json" with { type: "json" };

// Native projects are generated from the repository root, so this project needs none of the root's app.config.js.
export default {
  ...appConfig.expo,
  platforms: [...appConfig.expo.platforms, "web"],
  web: { favicon: "../assets/splash-icon.png" },
};
