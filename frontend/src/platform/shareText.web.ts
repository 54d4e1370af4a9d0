import { showWebShareSheet } from "./webShare";

/**
 * Plain http has no `navigator.clipboard`, so this answers the browser's own
 * copy event. Selecting a hidden field instead fails inside a sheet, which
 * takes the focus straight back.
 */
function copyByCommand(text: string): boolean {
  let isWritten = false;
  function write(event: ClipboardEvent): void {
    if (!event.clipboardData) return;
    event.clipboardData.setData("text/plain", text);
    event.preventDefault();
    isWritten = true;
  }
  document.addEventListener("copy", write);
  const isAllowed = document.execCommand("copy");
  document.removeEventListener("copy", write);
  return isAllowed && isWritten;
}

export async function shareText(message: string): Promise<"shared" | "copied"> {
  if (await showWebShareSheet({ text: message })) return "shared";
  if (!copyByCommand(message)) await navigator.clipboard.writeText(message);
  return "copied";
}
