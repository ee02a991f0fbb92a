import { createHash } from 'node:crypto';

/** A deterministic generator. Streams of one seed are independent. */
export const createRandom = (seed: number, streamName: string) => {
  let counter = 0;
  const getDigest = () =>
    createHash('sha256').update(`${seed}:${streamName}:${counter++}`).digest();

  /** Returns a number from 0, inclusive, to 1, exclusive. */
  const getFraction = () => getDigest().readUInt32BE() / 2 ** 32;

  /** Both bounds are inclusive. */
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));

  return {
    getInteger,
    getBoolean: (probability: number) => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) =>
      items[getInteger(0, items.length - 1)],
    /** Prefers low indexes: the first eighth of items gets half of the picks. */
    pickSkewedItem: <Item>(items: readonly Item[]) =>
      items[Math.floor(getFraction() ** 3 * items.length)],
    generateUuid: () =>
      getDigest()
        .toString('hex', 0, 15)
        .replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5'),
  };
};

export type Random = ReturnType<typeof createRandom>;
