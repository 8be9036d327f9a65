import { typography } from "../../styles/theme";
import Text from "../Text";

// The most characters that fit a 320 dp screen at full size.
const FULL_SIZE_LENGTH = 4.5;

export default function TokenLabel({ label, ...textProps }) {
  const fontSize = typography.hero.fontSize * Math.min(1, FULL_SIZE_LENGTH / label.length);
  return (
    <Text variant="hero" isCentered aria-live="polite" style={{ fontSize }} {...textProps}>
      {label}
    </Text>
  );
}
