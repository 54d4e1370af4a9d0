import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Phones speak no text by its role, as browsers do, so it is announced as it appears. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
