export const CODE_LENGTH = 6;
/** No 0, O, 1 or I. Its 32 symbols divide a byte evenly, so all are equally likely. */
export const CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789";
export const CODE_PATTERN = new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`);

const INVITE_PATH = /^\S+:\/\/(?:\S*\/)?join\/([^/?#\s]+)\/?(?:[?#]\S*)?$/i;

export function makeCode(randomBytes: (count: number) => Uint8Array): string {
  return Array.from(randomBytes(CODE_LENGTH), (byte) =>
    CODE_ALPHABET.charAt(byte % CODE_ALPHABET.length),
  ).join("");
}

/** Forgives case, spaces and dashes. */
export function tidyCode(typed: string): string {
  return typed
    .normalize("NFKC")
    .replace(/[\s\u2010-\u2015-]/g, "")
    .toUpperCase();
}

export function inviteLink(baseUrl: string, code: string): string {
  return `${baseUrl.replace(/\/+$/, "")}/join/${code}`;
}

/** The code in an invite link or a bare code; null for any other text. */
export function readInvite(text: string): string | null {
  const code = tidyCode(INVITE_PATH.exec(text.trim())?.[1] ?? text);
  return CODE_PATTERN.test(code) ? code : null;
}
