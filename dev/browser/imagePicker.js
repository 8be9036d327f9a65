// expo-image-picker and expo-image-manipulator both support browsers, so the preview runs the real adapter.
export { createImagePickerAdapter as createBrowserImagePicker } from "../../src/platform/imagePicker";
