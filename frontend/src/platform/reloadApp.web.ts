export function reloadApp(): void {
  window.location.reload();
}

export function restartAtHome(): void {
  window.location.assign("/");
}
