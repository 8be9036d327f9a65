import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { PixelRatio } from "react-native";
import { captureRef } from "react-native-view-shot";
import { createTextRasterizerAdapter } from "../../src/platform/textRasterizer";
import { createFakeTextRasterizer, drawText } from "../support/platform/textRasterizer";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const REQUEST = { text: "मुख्य काउंटर", isBold: false, fontSizeDots: 24, widthDots: 384 };

afterEach(() => jest.restoreAllMocks());

function getTextElement() {
  return screen.getByText(REQUEST.text, { includeHiddenElements: true });
}

/** Mounts the surface and starts a request. `finishRequest` lays the text out and resolves to the result. */
function startRequest() {
  const { Surface, rasterizeText } = createTextRasterizerAdapter();
  render(<Surface />);
  let result;
  act(() => {
    result = rasterizeText(REQUEST);
  });
  async function finishRequest() {
    await act(async () => {
      fireEvent(getTextElement(), "layout");
      await result.catch(() => {});
    });
    return result;
  }
  return { finishRequest };
}

async function mockCapture(colorSpace) {
  const png = await (await drawText(REQUEST)).toColourspace(colorSpace).png().toBuffer();
  captureRef.mockResolvedValue(png.toString("base64"));
}

test.each([1, 2.625, 3])("one dot is one physical pixel at pixel ratio %d and any font scale", async (pixelRatio) => {
  jest.spyOn(PixelRatio, "get").mockReturnValue(pixelRatio);
  await mockCapture("srgb");

  const { finishRequest } = startRequest();

  expect(screen.root).toHaveStyle({ width: 384 / pixelRatio });
  expect(getTextElement()).toHaveStyle({ fontSize: 24 / pixelRatio });
  expect(getTextElement()).toHaveProp("allowFontScaling", false);
  await finishRequest();
});

// iOS chooses the PNG format from the content and the screen: gray for black text, 16 bits for wide color.
test.each(["srgb", "rgb16", "b-w"])("a capture in color space %s decodes to its RGBA pixels", async (colorSpace) => {
  await mockCapture(colorSpace);
  const expectedImage = await createFakeTextRasterizer().rasterizeText(REQUEST);

  const image = await startRequest().finishRequest();

  const differences = image.data.map((value, index) => Math.abs(value - expectedImage.data[index]));
  expect(image).toMatchObject({ width: expectedImage.width, height: expectedImage.height });
  expect(image.data).toHaveLength(expectedImage.data.length);
  expect(Math.max(...differences)).toBeLessThanOrEqual(1);
});

test("a failed capture rejects with TICKET_RENDER_FAILED and removes its view", async () => {
  captureRef.mockRejectedValue(new Error("No view found with reactTag: 7"));

  await expect(startRequest().finishRequest()).rejects.toMatchObject({ reason: "TICKET_RENDER_FAILED" });
  expect(screen.toJSON()).toBeNull();
});
