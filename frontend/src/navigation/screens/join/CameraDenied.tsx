import { type ReactElement, useState } from "react";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { openCameraSettings } from "../../../platform/openSettings";

export function CameraDenied(): ReactElement {
  const [directions, setDirections] = useState<string | null>(null);
  return (
    <Card role="alert" aria-live="polite">
      <Text variant="rowTitle">Camera access is off</Text>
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
