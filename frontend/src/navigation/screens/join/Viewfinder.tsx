import { readInvite } from "@workout-battle/core/rules";
import {
  type BarcodeScanningResult,
  type BarcodeSettings,
  Camera,
  CameraView,
} from "expo-camera";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { FieldError } from "@/components/FieldError";
import { Text } from "@/components/Text";
import { prepareQrDecoder } from "@/platform/qrDecoder";
import { DARK } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";

const QR_ONLY: BarcodeSettings = { barcodeTypes: ["qr"] };

/** Asks for the camera, and answers whether it may be used. */
export async function prepareCamera(): Promise<boolean> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  if (granted) await prepareQrDecoder();
  return granted;
}

export type ViewfinderProps = {
  onCode: (code: string) => void;
  onFailure: () => void;
};

export function Viewfinder({
  onCode,
  onFailure,
}: ViewfinderProps): ReactElement {
  // The camera reports a code for as long as it is in view.
  const isDone = useRef(false);
  const [sawOtherCode, setSawOtherCode] = useState(false);

  function read({ data }: BarcodeScanningResult): void {
    if (isDone.current) return;
    const code = readInvite(data);
    setSawOtherCode(code === null);
    if (code === null) return;
    isDone.current = true;
    onCode(code);
  }

  return (
    <>
      <View style={styles.frame}>
        <CameraView
          facing="back"
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={read}
          onMountError={onFailure}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.window} />
      </View>
      <Text tone="muted">
        Point the camera at the QR code on the host&apos;s screen.
      </Text>
      <FieldError
        message={sawOtherCode ? "That QR code isn't a battle invite." : null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.card,
    backgroundColor: DARK.page,
  },
  window: {
    width: "78%",
    height: "78%",
    borderRadius: RADIUS.field,
    borderWidth: 3,
    borderColor: DARK.text,
  },
});
