import { deleteApp, initializeApp } from "firebase/app";
import { initializeAuth, inMemoryPersistence } from "firebase/auth";
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

const FUNCTIONS_REGION = "us-central1";

function initializeServices({ config, appName, authPersistence, configureServices }) {
  const app = initializeApp(config, appName);
  const services = {
    auth: initializeAuth(app, { persistence: authPersistence }),
    // The default cache keeps up to 40 MB of documents that left their queries, which a TV would fill.
    db: initializeFirestore(app, { localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }) }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
  configureServices?.(services);
  return { ...services, dispose: () => deleteApp(app) };
}

/**
 * Initializes the Firebase services that App receives. `configureServices({ auth, db, functions })` runs before their
 * first use, and `functionsUrl` is the base URL of the callables. `createTemporaryFirebase` returns a second set whose
 * sign-in neither persists nor affects the first.
 */
export function createFirebase({ appName = "callboard", functionsUrl, ...options }) {
  let temporaryAppCount = 0;

  function createTemporaryFirebase() {
    temporaryAppCount += 1;
    const temporaryAppName = `${appName}-temporary-${temporaryAppCount}`;
    return initializeServices({ ...options, appName: temporaryAppName, authPersistence: inMemoryPersistence });
  }

  return {
    ...initializeServices({ ...options, appName }),
    functionsUrl: functionsUrl ?? `https://${FUNCTIONS_REGION}-${options.config.projectId}.cloudfunctions.net`,
    createTemporaryFirebase,
  };
}
