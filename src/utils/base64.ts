// Hermes has `btoa`, but React Native's types do not declare it.
declare function btoa(binaryText: string): string;

/** A multiple of 3, so that only the last chunk is padded, and few enough to pass as arguments. */
const CHUNK_BYTE_COUNT = 3 * 4096;

export function encodeBase64(bytes: Uint8Array): string {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    chunks.push(btoa(String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTE_COUNT))));
  }
  return chunks.join('');
}
