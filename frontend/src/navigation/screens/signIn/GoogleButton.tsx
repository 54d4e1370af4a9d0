import { type ReactElement, useEffect, useRef } from "react";
import { Button } from "@/components/Button";
import { useToastAction } from "@/hooks/useToastAction";
import type { GoogleSettings } from "@/platform/google/signIn";
import { loadConfig, showToast, signInWithGoogle } from "@/state";

const loadGoogle = () => import("@/platform/google/signIn");

const FAILURES = {
  refused: "Google didn't sign you in. Try again.",
  blocked: "Your browser blocked Google's window. Tap again, or allow pop-ups.",
};

type Props = { settings: GoogleSettings };

export function GoogleButton({ settings }: Props): ReactElement {
  const wasBlocked = useRef(false);

  const signIn = useToastAction(async () => {
    // Without a signal Google's window would hold an error page, so our server is asked first.
    // If its answer is slow, the browser blocks the window; the next tap then opens it at once.
    if (!wasBlocked.current) await loadConfig();
    wasBlocked.current = false;
    const { askGoogle } = await loadGoogle();
    const answer = await askGoogle(settings);
    wasBlocked.current = answer.type === "blocked";
    if (answer.type === "token") await signInWithGoogle(answer.proof);
    else if (answer.type !== "cancelled") showToast(FAILURES[answer.type]);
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
