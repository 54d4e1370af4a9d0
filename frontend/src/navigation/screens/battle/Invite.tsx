import { type Battle, inviteLink } from "@workout-battle/core/rules";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { Text } from "@/components/Text";
import { isolate } from "@/format/names";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { serverUrl } from "@/platform/serverUrl";
import { shareText } from "@/platform/shareText";
import { useSession } from "@/state";
import { LIGHT } from "@/theme/colors";
import { RADIUS, SPACE } from "@/theme/metrics";

const QR_SIZE = 148;
const COPIED = "Invite copied";
const COPIED_MS = 4000;
const LOOPBACK = /^https?:\/\/(localhost|127\.\d+\.\d+\.\d+|\[::1\])(:|\/)/;

type Props = { battle: Battle };

export function Invite({ battle }: Props): ReactElement {
  const publicUrl = useSession(({ config }) => config?.publicUrl);
  const link = inviteLink(publicUrl ?? serverUrl, battle.code);
  // Said on the button, since a toast would lie behind the sheet that Live shows this in.
  const [isCopied, setCopied] = useState(false);
  const share = useAction(async () => {
    const outcome = await shareText(
      `Join "${isolate(battle.name)}" on Workout Battle with the code ${battle.code}: ${link}`,
    );
    setCopied(outcome === "copied");
  });
  useAnnouncement(isCopied ? COPIED : null);
  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setCopied(false), COPIED_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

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
        icon={isCopied ? "checkmark" : "share-outline"}
        label={isCopied ? COPIED : "Share invite"}
        onPress={share.run}
      />
      {Boolean(share.error) && (
        <View style={styles.fallback}>
          <FieldError message="Couldn't share the invite. Send the code, or this link:" />
          <Text selectable variant="caption">
            {link}
          </Text>
        </View>
      )}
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
  invite: { gap: SPACE.sm },
  code: { alignItems: "center", gap: SPACE.xs },
  letters: { letterSpacing: 4 },
  qr: {
    alignSelf: "center",
    padding: SPACE.lg,
    borderRadius: RADIUS.row,
    backgroundColor: LIGHT.card,
  },
  fallback: { gap: SPACE.xs },
  note: { textAlign: "center" },
});
