import { type ReactElement } from "react";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Text } from "./Text";

type Props = { message: string | null | undefined };

export function FieldError({ message }: Props): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="fieldLabel" tone="danger">
      {message}
    </Text>
  );
}
