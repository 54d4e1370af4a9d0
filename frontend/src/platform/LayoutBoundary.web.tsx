import { type CSSProperties, type ReactElement, type ReactNode } from "react";

const ROOM: CSSProperties = { flex: 1, position: "relative" };
// Chromium starts a layout at a contained box only if it is not a flex item.
const CONTENT: CSSProperties = {
  position: "absolute",
  inset: 0,
  contain: "size layout",
  display: "flex",
  flexDirection: "column",
};

type Props = { children: ReactNode };

/** Fills the room left in a column. A change inside it lays out nothing around it. */
export function LayoutBoundary({ children }: Props): ReactElement {
  return (
    <div style={ROOM}>
      <div style={CONTENT}>{children}</div>
    </div>
  );
}
