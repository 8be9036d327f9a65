import { assertOnlyProductionSources, assertWithinSizeBudget } from "../../dev/checks/appBundle.js";

describe("assertOnlyProductionSources", () => {
  test("accepts the app's sources and a package's own dev directory", () => {
    expect(() => assertOnlyProductionSources(["/src/lib/api.js", "/node_modules/expo/dev/index.js"])).not.toThrow();
  });

  test("names a source from dev/", () => {
    expect(() => assertOnlyProductionSources(["/src/lib/api.js", "/dev/settings.js"])).toThrow("/dev/settings.js");
  });

  test("rejects paths that are not relative to the repository root", () => {
    expect(() => assertOnlyProductionSources(["/home/user/callboard/src/lib/api.js"])).toThrow("no path under src/");
  });
});

describe("assertWithinSizeBudget", () => {
  const sourceMap = {
    sources: ["/src/lib/api.js", "/node_modules/@firebase/auth/index.js"],
    sourcesContent: ["x".repeat(10_000), "x".repeat(20_000)],
  };

  test("accepts a bundle of 7.5 MB", () => {
    expect(() => assertWithinSizeBudget(7_500_000, sourceMap)).not.toThrow();
  });

  test("lists the largest packages of a larger bundle", () => {
    expect(() => assertWithinSizeBudget(7_500_001, sourceMap)).toThrow("0.02 MB  @firebase/auth\n  0.01 MB  (app)");
  });
});
