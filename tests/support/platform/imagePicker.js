/** The user cancels the picker, unless a test sets the result of `pickLogo`. */
export function createFakeImagePicker() {
  return { pickLogo: jest.fn().mockResolvedValue(null) };
}
