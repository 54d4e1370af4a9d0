import { type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { APP_SCHEME } from "@/navigation/routes";
import { appLinkProps } from "@/platform/appLink";

type Props = { code: string };

/** An invite opens in the browser, where someone who has the app would make a second account. */
export function OpenInApp({ code }: Props): ReactElement | null {
  const link = appLinkProps(`${APP_SCHEME}join/${code}`);
  if (!link) return null;
  return (
    <Touchable role="link" {...link} style={styles.link}>
      <Text variant="fieldLabel" tone="muted" style={styles.words}>
        Open in the app
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: "center", justifyContent: "center" },
  words: { textDecorationLine: "underline" },
});
