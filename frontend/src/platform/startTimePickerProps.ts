import { type ReactElement } from "react";

/** The picker is open for as long as it is mounted. Times are milliseconds since the epoch. */
export type StartTimePickerProps = {
  initial: number;
  earliest: number;
  latest: number;
  /** Where the platform has a dialog of its own, it answers through these two. */
  onConfirm: (moment: number) => void;
  onClose: () => void;
  /** Where it has a bare control, the caller frames it. The moment is null while half typed. */
  renderFrame: (control: ReactElement, moment: number | null) => ReactElement;
};
