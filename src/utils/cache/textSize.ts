const MAX_BMP_CODE_POINT = 0xffff;

export function getUtf8ByteCount(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function getJsonByteCount(value: unknown): number {
  return getUtf8ByteCount(JSON.stringify(value));
}

/** Splits `text` every `chunkLength` UTF-16 units, but never inside a surrogate pair. */
export function splitIntoChunks(text: string, chunkLength: number): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + chunkLength;
    if ((text.codePointAt(endIndex - 1) ?? 0) > MAX_BMP_CODE_POINT) endIndex += 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}
