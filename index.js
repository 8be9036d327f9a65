import { registerRootComponent } from "expo";
import App from "./App";
import { createFirebase } from "./src/lib/firebase";
import { createSecureAuthPersistence } from "./src/platform/authPersistence";
import { createNativePlatform } from "./src/platform/createNativePlatform";

const firebase = createFirebase({
  config: {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  },
  authPersistence: createSecureAuthPersistence(),
});
const platform = createNativePlatform();

registerRootComponent(() => <App firebase={firebase} platform={platform} />);
