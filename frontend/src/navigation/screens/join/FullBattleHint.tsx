import { type ReactElement } from "react";
import { Text } from "@/components/Text";
import { useRemote } from "@/hooks/useRemote";
import { api } from "@/state";
import { howToGetIn } from "./inviteWords";

type Props = { code: string };

export function FullBattleHint({ code }: Props): ReactElement {
  const invite = useRemote(() => api.battles.invite(code), code);
  return <Text tone="muted">{howToGetIn(invite.data)}</Text>;
}
