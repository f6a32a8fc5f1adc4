import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Returns a UUID for a creating request. Hermes has no global `crypto` for `uuid` to use. */
export function createId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
