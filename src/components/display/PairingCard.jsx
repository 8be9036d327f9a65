import { useMemo } from "react";
import { ActivityIndicator, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { PAIRING_CODE_LIFETIME_MS } from "../../../domain/displays";
import { useConnection } from "../../hooks/useConnection";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useDisplayPairing } from "../../hooks/useDisplayPairing";
import { getErrorMessage } from "../../lib/errorMessages";
import { formatStopwatch } from "../../lib/format";
import { createStyles } from "../../styles/display/PairingCard.styles";
import { colors, tones } from "../../styles/theme";
import Icon from "../Icon";
import Text from "../Text";

const QR_CODE_SIZE = 220;

function Countdown({ codeExpiresAt, style }) {
  const remainingMs = Math.min(codeExpiresAt - useCurrentTime(1000), PAIRING_CODE_LIFETIME_MS);
  return (
    <Text tone="secondary" isCentered style={style}>
      New code in {formatStopwatch(remainingMs)}
    </Text>
  );
}

/** The current pairing code as a QR code and as text, or the reason that there is none. */
export default function PairingCard({ scale }) {
  const { pairing, error } = useDisplayPairing();
  const { isOnline } = useConnection();
  const styles = useMemo(() => createStyles(scale), [scale]);

  function renderProblem(icon, title, message) {
    return (
      <View accessible role="alert" style={styles.card}>
        <Icon name={icon} size={56 * scale} color={tones.warning.text} />
        <Text variant="title" isCentered style={styles.title}>
          {title}
        </Text>
        <Text tone="secondary" isCentered style={styles.caption}>
          {message}
        </Text>
      </View>
    );
  }

  if (!isOnline || (!pairing && error?.reason === "NETWORK")) {
    return renderProblem(
      "cloud-offline-outline",
      "No connection",
      "The code appears as soon as this screen is online.",
    );
  }
  if (!pairing && error) return renderProblem("alert-circle-outline", "No code yet", getErrorMessage(error));
  if (!pairing) {
    return (
      <View style={styles.card}>
        <ActivityIndicator size="large" color={colors.ink} aria-label="Getting a code" />
      </View>
    );
  }

  const { pairingCode, codeExpiresAt } = pairing;
  return (
    <View style={styles.card}>
      <View accessible role="img" aria-label="QR code for pairing">
        <QRCode value={pairingCode} size={QR_CODE_SIZE * scale} color={colors.ink} ecl="H" />
      </View>
      <Text variant="hero" aria-label={`Pairing code ${[...pairingCode].join(" ")}`} style={styles.code}>
        {pairingCode}
      </Text>
      <Countdown codeExpiresAt={codeExpiresAt} style={styles.caption} />
    </View>
  );
}
