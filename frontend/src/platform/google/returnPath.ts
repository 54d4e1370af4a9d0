/** Where Google sends the web popup back to. Operators register this path with Google. */
export const POPUP_RETURN_PATH = "/app/google";
