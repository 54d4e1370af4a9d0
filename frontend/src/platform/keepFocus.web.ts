import { type MouseEvent } from "react";

export const keepFocus = {
  onMouseDown: (event: MouseEvent): void => event.preventDefault(),
};
