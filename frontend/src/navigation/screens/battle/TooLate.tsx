import { type ReactElement } from "react";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";

type Props = { message: string; onClose: () => void };

/** What a sheet shows in place of its question, once the battle has moved on. */
export function TooLate({ message, onClose }: Props): ReactElement {
  useAnnouncement(message);
  return (
    <>
      <Text role="alert">{message}</Text>
      <Button kind="secondary" label="OK" onPress={onClose} />
    </>
  );
}
