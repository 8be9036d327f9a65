import { createDeviceAdapter } from "../../src/platform/device";
import { createHapticsAdapter } from "../../src/platform/haptics";
import { createBrowserAudio } from "./audio";
import { createBrowserBilling } from "./billing";
import { createBrowserBluetooth } from "./bluetooth";
import { createBrowserCamera } from "./camera";
import { createBrowserFileSharing } from "./fileSharing";
import { createBrowserImagePicker } from "./imagePicker";
import { createBrowserNetwork } from "./network";
import { createBrowserScreen } from "./screen";
import { createBrowserSocialSignIn } from "./socialSignIn";
import { createBrowserSpeech } from "./speech";
import { createBrowserStorage } from "./storage";
import { createBrowserTextRasterizer } from "./textRasterizer";

/** The adapters of the browser preview. Each `deviceName` has its own storage. */
export function createBrowserPlatform({ deviceName }) {
  return {
    audio: createBrowserAudio(),
    billing: createBrowserBilling(),
    bluetooth: createBrowserBluetooth(),
    camera: createBrowserCamera(),
    fileSharing: createBrowserFileSharing(),
    imagePicker: createBrowserImagePicker(),
    network: createBrowserNetwork(),
    screen: createBrowserScreen(),
    socialSignIn: createBrowserSocialSignIn(),
    speech: createBrowserSpeech(),
    storage: createBrowserStorage(deviceName),
    textRasterizer: createBrowserTextRasterizer(),
    device: createDeviceAdapter(),
    haptics: createHapticsAdapter(),
  };
}
