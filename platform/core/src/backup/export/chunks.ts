const MIN_CHUNK_BYTES = 1_000_000;

/** Bytes to append to a volume. volumeIndex starts at 1. */
export type VolumeChunk = { volumeIndex: number; bytes: Uint8Array };

export const concatenateBytes = (byteArrays: Uint8Array[]): Uint8Array => {
  const bytes = new Uint8Array(
    byteArrays.reduce((size, { length }) => size + length, 0),
  );
  let offset = 0;
  for (const byteArray of byteArrays) {
    bytes.set(byteArray, offset);
    offset += byteArray.length;
  }
  return bytes;
};

/** Joins a volume's small chunks, because each file write is a native call. */
export const combineChunks = async function* (
  chunks: AsyncIterable<VolumeChunk>,
): AsyncGenerator<VolumeChunk> {
  let volumeIndex = 1;
  let byteArrays: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of chunks) {
    if (chunk.volumeIndex !== volumeIndex || size >= MIN_CHUNK_BYTES) {
      yield { volumeIndex, bytes: concatenateBytes(byteArrays) };
      volumeIndex = chunk.volumeIndex;
      byteArrays = [];
      size = 0;
    }
    byteArrays.push(chunk.bytes);
    size += chunk.bytes.length;
  }
  yield { volumeIndex, bytes: concatenateBytes(byteArrays) };
};
