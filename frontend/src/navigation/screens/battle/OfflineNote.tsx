import { type ReactElement } from "react";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { Text } from "../../../components/Text";
import { showMoment } from "../../../format/time";
import { useBattles } from "../../../stores/battles";
import { useToday } from "../../../hooks/useClockValue";

type Props = { battleId: string };

export function OfflineNote({ battleId }: Props): ReactElement | null {
  const lastUpdate = useBattles(({ offline, byId }) =>
    offline[battleId] ? byId[battleId]?.updatedAt : undefined,
  );
  const today = useToday();
  useAnnouncement(lastUpdate === undefined ? null : "Offline");
  if (lastUpdate === undefined) return null;
  return (
    <Text
      role="status"
      variant="labelNote"
      tone="danger"
    >{`Offline – last updated ${showMoment(lastUpdate, today)}`}</Text>
  );
}
