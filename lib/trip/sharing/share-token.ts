import type { RandomAdapter } from "@/lib/adapters";

const TOKEN_LENGTH = 32;
const ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789";
/** Bytes from this value up are discarded, because they would favour the first characters. */
const BYTE_LIMIT = 256 - (256 % ALPHABET.length);

export function createShareToken(random: RandomAdapter): string {
  let token = "";
  while (token.length < TOKEN_LENGTH) {
    for (const byte of random.getBytes(TOKEN_LENGTH - token.length)) {
      if (byte < BYTE_LIMIT) token += ALPHABET.charAt(byte % ALPHABET.length);
    }
  }
  return token;
}
