import { type ReactElement, useEffect } from "react";
import { Button } from "@/components/Button";
import { useToastAction } from "@/hooks/useToastAction";
import type { GoogleSettings } from "@/platform/google/signIn";
import { newSecret } from "@/platform/ids";
import { showToast, signInWithGoogle } from "@/state";

const loadGoogle = () => import("@/platform/google/signIn");

type Props = { settings: GoogleSettings };

export function GoogleButton({ settings }: Props): ReactElement {
  const signIn = useToastAction(async () => {
    const { askGoogle } = await loadGoogle();
    const answer = await askGoogle(settings, newSecret());
    if (answer.type === "token") await signInWithGoogle(answer.proof);
    if (answer.type === "failed") showToast(answer.message);
  });

  // A head start only: the tap tries again, and reports a failure.
  useEffect(() => {
    loadGoogle()
      .then(({ discover }) => discover(settings.issuer))
      .catch(() => undefined);
  }, [settings.issuer]);

  return (
    <Button
      label="Sign in with Google"
      icon="logo-google"
      busy={signIn.busy}
      onPress={signIn.run}
    />
  );
}
