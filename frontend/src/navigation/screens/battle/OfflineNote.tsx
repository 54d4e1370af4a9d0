import { type ReactElement } from "react";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Text } from "@/components/Text";
import { showLastUpdate } from "@/format/time";
import { useOfflineSince } from "@/state";
import { useToday } from "@/hooks/useClockValue";

type Props = { battleId: string };

export function OfflineNote({ battleId }: Props): ReactElement | null {
  const lastUpdate = useOfflineSince(battleId);
  const today = useToday();
  useAnnouncement(lastUpdate === undefined ? null : "Offline");
  if (lastUpdate === undefined) return null;
  return (
    <Text
      role="status"
      variant="labelNote"
      tone="danger"
    >{`Offline – last updated ${showLastUpdate(lastUpdate, today)}`}</Text>
  );
}
