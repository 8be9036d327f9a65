import { useRef } from "react";
import { PixelRatio, StyleSheet, Text, View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { useStore } from "zustand";
import { RASTER_LINE_HEIGHT_EM } from "../lib/printing/paper";

// On iOS the default method, drawViewHierarchyInRect, can return a blank image for a view outside the window.
const CAPTURE_OPTIONS = { format: "png", result: "base64", useRenderInContext: true };

const styles = StyleSheet.create({
  paper: { position: "absolute", top: 0, left: -2000, backgroundColor: "white" },
  text: { color: "black", textAlign: "center" },
});

// A capture has the view's size in physical pixels on both platforms, so dots are converted to dp here.
function TextCapture({ text, isBold, fontSizeDots, widthDots, onCapture }) {
  const viewRef = useRef(null);
  const fontSize = fontSizeDots / PixelRatio.get();
  return (
    <View
      ref={viewRef}
      aria-hidden
      collapsable={false}
      onLayout={() => onCapture(captureRef(viewRef, CAPTURE_OPTIONS))}
      style={[styles.paper, { width: widthDots / PixelRatio.get() }]}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.text,
          { fontSize, lineHeight: fontSize * RASTER_LINE_HEIGHT_EM, fontWeight: isBold ? "700" : "400" },
        ]}
      >
        {text}
      </Text>
    </View>
  );
}

/** Lays out each pending request off screen, and passes the promise of its capture to the request's `onCapture`. */
export default function TextCaptureSurface({ requestStore }) {
  const { requests } = useStore(requestStore);
  return requests.map((request) => <TextCapture key={request.id} {...request} />);
}
