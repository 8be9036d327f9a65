import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAudioAdapter } from "./audio";
import { createBillingAdapter } from "./billing";
import { createBluetoothAdapter } from "./bluetooth";
import { createCameraAdapter } from "./camera";
import { createDeviceAdapter } from "./device";
import { createFileSharingAdapter } from "./fileSharing";
import { createHapticsAdapter } from "./haptics";
import { createImagePickerAdapter } from "./imagePicker";
import { createNetworkAdapter } from "./network";
import { createScreenAdapter } from "./screen";
import { createSocialSignInAdapter } from "./socialSignIn";
import { createSpeechAdapter } from "./speech";
import { createTextRasterizerAdapter } from "./textRasterizer";

/** The adapters over native modules that App receives on a phone, tablet or TV. */
export function createNativePlatform() {
  return {
    audio: createAudioAdapter(),
    billing: createBillingAdapter(),
    bluetooth: createBluetoothAdapter(),
    camera: createCameraAdapter(),
    device: createDeviceAdapter(),
    fileSharing: createFileSharingAdapter(),
    haptics: createHapticsAdapter(),
    imagePicker: createImagePickerAdapter(),
    network: createNetworkAdapter(),
    screen: createScreenAdapter(),
    socialSignIn: createSocialSignInAdapter(),
    speech: createSpeechAdapter(),
    textRasterizer: createTextRasterizerAdapter(),
    storage: AsyncStorage,
  };
}
