import { type ReactElement } from "react";
import { FieldError } from "./FieldError";

type Props = { error: string | null; what: string };

/** Stands over what an earlier answer brought, while the latest request has failed. */
export function StaleNote({ error, what }: Props): ReactElement {
  const cause = error?.replace(/\.$/, "");
  return (
    <FieldError
      message={cause && `${cause}. These ${what} may be out of date.`}
    />
  );
}
