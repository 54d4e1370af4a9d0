import { serverUrl } from "./serverUrl";

const overrides = { locateFile: (file: string) => `${serverUrl}/${file}` };

/** Loads the decoder from our own server; left alone, it fetches itself from a CDN. */
export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } =
    await import("barcode-detector");
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (failure) {
    // The library would otherwise keep the failed load for the next try.
    purgeZXingModule();
    throw failure;
  }
}
