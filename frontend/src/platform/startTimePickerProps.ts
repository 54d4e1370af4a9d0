/** The picker is open for as long as it is mounted. Times are milliseconds since the epoch. */
export type StartTimePickerProps = {
  initial: number;
  earliest: number;
  latest: number;
  onConfirm: (moment: number) => void;
  onClose: () => void;
};
