import {
  createElement,
  type ReactElement,
  useEffect,
  useEffectEvent,
} from "react";
import { type ModalProps, Platform } from "react-native";

export const FADE_MS = 300;

/** As on a phone, it reports its dismissal on iOS alone, and only once it has faded out. */
export default function FakeModal(props: ModalProps): ReactElement | null {
  const isLeaving = props.visible === false && Platform.OS === "ios";
  const onDismiss = useEffectEvent(() => props.onDismiss?.());
  useEffect(() => {
    if (!isLeaving) return;
    const timer = setTimeout(() => onDismiss(), FADE_MS);
    return () => clearTimeout(timer);
  }, [isLeaving]);
  return props.visible === false ? null : createElement("Modal", props);
}
