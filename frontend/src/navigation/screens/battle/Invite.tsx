import { type Battle, inviteLink } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { Text } from "@/components/Text";
import { useAction } from "@/hooks/useAction";
import { serverUrl } from "@/platform/serverUrl";
import { shareText } from "@/platform/shareText";
import { showToast, useSession } from "@/state";
import { LIGHT } from "@/theme/colors";
import { RADIUS, SPACE } from "@/theme/metrics";

const QR_SIZE = 148;
const LOOPBACK = /^https?:\/\/(localhost|127\.\d+\.\d+\.\d+|\[::1\])(:|\/)/;

type Props = { battle: Battle };

export function Invite({ battle }: Props): ReactElement {
  const publicUrl = useSession(({ config }) => config?.publicUrl);
  const link = inviteLink(publicUrl ?? serverUrl, battle.code);
  const share = useAction(async () => {
    const outcome = await shareText(
      `Join "${battle.name}" on Workout Battle with the code ${battle.code}: ${link}`,
    );
    if (outcome === "copied") showToast("Invite copied");
  });

  return (
    <View style={styles.invite}>
      <View style={styles.code}>
        <Text variant="label">Invite code</Text>
        <Text
          selectable
          testID="battle-code"
          variant="title"
          style={styles.letters}
        >
          {battle.code}
        </Text>
      </View>
      {/* Dark on light in both themes: not every scanner reads an inverted code. */}
      <View
        accessible
        role="img"
        aria-label="QR code of the invite link"
        style={styles.qr}
      >
        <QRCode
          value={link}
          size={QR_SIZE}
          color={LIGHT.text}
          backgroundColor={LIGHT.card}
        />
      </View>
      <Button
        kind="secondary"
        icon="share-outline"
        label="Share invite"
        onPress={share.run}
      />
      <FieldError
        message={
          share.error && "Couldn't share the invite. Send the code instead."
        }
      />
      {LOOPBACK.test(link) && (
        <Text variant="caption" tone="muted" style={styles.note}>
          This link works on this computer only. To let friends on your network
          join, start the server with HOST=0.0.0.0 and open the address it
          prints.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  invite: { gap: SPACE.md },
  code: { alignItems: "center", gap: SPACE.xs },
  letters: { letterSpacing: 4 },
  qr: {
    alignSelf: "center",
    padding: SPACE.lg,
    borderRadius: RADIUS.row,
    backgroundColor: LIGHT.card,
  },
  note: { textAlign: "center" },
});
