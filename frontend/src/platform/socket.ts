/** React Native's WebSocket takes headers, which the DOM's types leave out. */
type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function openSocket(url: string, token: string): WebSocket {
  const Socket: NativeWebSocket = WebSocket;
  return new Socket(url, undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
}
