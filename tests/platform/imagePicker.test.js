import { launchImageLibraryAsync } from "expo-image-picker";
import sharp from "sharp";
import { MAX_LOGO_BYTE_COUNT } from "../../domain/branding";
import { createImagePickerAdapter } from "../../src/platform/imagePicker";
import { createNoiseImage, createSolidImage, encodeDataUrl } from "../support/images";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

// Real codecs stand in for the native ones, so that the byte counts are realistic. A `uri` is a data URL.
jest.mock("expo-image-manipulator", () => {
  function createContext(image) {
    async function saveAsync({ format, compress }) {
      const bytes = await image.toFormat(format, compress ? { quality: compress * 100 } : {}).toBuffer();
      return { base64: bytes.toString("base64") };
    }
    return {
      resize: ({ width, height }) => createContext(image.resize(width, height, { fit: "fill", kernel: "nearest" })),
      renderAsync: async () => ({
        ...(await image.clone().raw().toBuffer({ resolveWithObject: true })).info,
        saveAsync,
      }),
    };
  }
  const manipulate = (uri) => createContext(require("sharp")(Buffer.from(uri.split(",")[1], "base64")));
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg", PNG: "png" } };
});

const { pickLogo } = createImagePickerAdapter();

function setPickedAsset(asset) {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
}

async function pickImage(image, format) {
  setPickedAsset({ uri: await encodeDataUrl(image, format), mimeType: `image/${format}` });
  const [header, base64] = (await pickLogo()).split(",");
  return { header, ...(await sharp(Buffer.from(base64, "base64")).metadata()) };
}

test("a portrait photo becomes a JPEG of 512 px within the byte limit", async () => {
  const logo = await pickImage(createNoiseImage({ width: 768, height: 1024 }), "jpeg");

  expect(logo).toMatchObject({ header: "data:image/jpeg;base64", format: "jpeg", width: 384, height: 512 });
  expect(logo.size).toBeLessThanOrEqual(MAX_LOGO_BYTE_COUNT);
});

test("a transparent graphic becomes a transparent PNG of 512 px", async () => {
  const logo = await pickImage(createSolidImage({ width: 2048, height: 512, background: "#00000080" }), "png");

  expect(logo).toMatchObject({ header: "data:image/png;base64", width: 512, height: 128, hasAlpha: true });
});

test("an incompressible PNG shrinks to fit the byte limit and keeps its transparency", async () => {
  const logo = await pickImage(createNoiseImage({ width: 600, height: 600, channels: 4 }), "png");

  expect(logo).toMatchObject({ format: "png", width: 256, hasAlpha: true });
  expect(logo.size).toBeLessThanOrEqual(MAX_LOGO_BYTE_COUNT);
});

test("a small image is not enlarged", async () => {
  expect(await pickImage(createSolidImage({ width: 100, height: 40 }), "png")).toMatchObject({
    width: 100,
    height: 40,
  });
});

test("cancelling the picker resolves to null", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickLogo()).toBeNull();
});

test("an undecodable file is refused with LOGO_INVALID", async () => {
  setPickedAsset({ uri: "data:image/png;base64,AAAA", mimeType: "image/png" });

  await expect(pickLogo()).rejects.toMatchObject({ reason: "LOGO_INVALID" });
});
