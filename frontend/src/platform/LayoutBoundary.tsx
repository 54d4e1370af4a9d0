// Only a browser can be told where a layout may stop.
export { Fragment as LayoutBoundary } from "react";
