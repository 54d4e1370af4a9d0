import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Text } from "@/components/Text";
import { openCameraSettings } from "@/platform/openSettings";

const CAMERA_OFF = "Camera access is off";

export function CameraDenied(): ReactElement {
  const [directions, setDirections] = useState<string | null>(null);
  useAnnouncement(CAMERA_OFF);
  return (
    <Card role="alert">
      <Text variant="rowTitle">{CAMERA_OFF}</Text>
      <Text tone="muted">
        Scanning a QR code needs the camera. Allow it in settings, or enter the
        code above.
      </Text>
      {directions === null ? (
        <Button
          kind="secondary"
          icon="settings-outline"
          label="Open settings"
          onPress={() => void openCameraSettings().then(setDirections)}
        />
      ) : (
        <Text>{directions}</Text>
      )}
    </Card>
  );
}
