import { registerRootComponent } from "expo";
import { Platform } from "react-native";

// Each module imports packages that throw on the other platform, so only one is evaluated.
const { createRootComponent } =
  Platform.OS === "web" ? require("./browser/createRootComponent") : require("./phone/createRootComponent");

registerRootComponent(createRootComponent());
