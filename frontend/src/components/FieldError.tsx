import { type ReactElement } from "react";
import { Text } from "./Text";

type Props = { message: string | null | undefined };

export function FieldError({ message }: Props): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="assertive" variant="fieldLabel" tone="danger">
      {message}
    </Text>
  );
}
