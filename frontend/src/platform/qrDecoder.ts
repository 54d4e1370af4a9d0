/** Phones have a QR decoder built in. */
export function prepareQrDecoder(): Promise<void> {
  return Promise.resolve();
}
