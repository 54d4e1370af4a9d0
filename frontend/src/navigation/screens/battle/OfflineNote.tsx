import { type ReactElement } from "react";
import { Text } from "../../../components/Text";
import { showMoment } from "../../../format/time";
import { useBattles } from "../../../stores/battles";
import { serverNow } from "../../../stores/clock";

type Props = { battleId: string };

export function OfflineNote({ battleId }: Props): ReactElement | null {
  const lastUpdate = useBattles(({ offline, byId }) =>
    offline[battleId] ? byId[battleId]?.updatedAt : undefined,
  );
  if (lastUpdate === undefined) return null;
  return (
    <Text
      role="status"
      variant="fieldLabel"
      tone="danger"
    >{`Offline – last updated ${showMoment(lastUpdate, serverNow())}`}</Text>
  );
}
