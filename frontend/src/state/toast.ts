import { createStore } from "zustand/vanilla";

const SHOWN_MS = 4000;

export const toastStore = createStore<{ message: string | null }>(() => ({
  message: null,
}));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string): void {
  clearTimeout(hideTimer);
  toastStore.setState({ message });
  hideTimer = setTimeout(
    () => toastStore.setState({ message: null }),
    SHOWN_MS,
  );
}
