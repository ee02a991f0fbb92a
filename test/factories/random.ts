import { createHash } from 'node:crypto';
import { createRandomGenerator } from '@withal/core/demo';

const FRACTION_DENOMINATOR = 2 ** 24;

const hashText = (text: string) => createHash('sha256').update(text).digest();

/** A deterministic generator. Each streamName of one seed has its own sequence. */
export const createRandom = (seed: number, streamName: string) => {
  const streamKey = `${seed}:${streamName}`;
  // createRandomGenerator requires a positive seed.
  const getInteger = createRandomGenerator(
    hashText(streamKey).readUIntBE(0, 3) + 1,
  );
  let uuidCount = 0;

  /** Returns a number from 0, inclusive, to 1, exclusive. */
  const getFraction = () =>
    getInteger(0, FRACTION_DENOMINATOR - 1) / FRACTION_DENOMINATOR;

  return {
    getInteger,
    getBoolean: (probability: number) => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) =>
      items[getInteger(0, items.length - 1)],
    /** Prefers low indexes: the first eighth of items gets half of the picks. */
    pickSkewedItem: <Item>(items: readonly Item[]) =>
      items[Math.floor(getFraction() ** 3 * items.length)],
    generateUuid: () =>
      hashText(`${streamKey}:uuid:${uuidCount++}`)
        .toString('hex', 0, 15)
        .replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5'),
  };
};

export type Random = ReturnType<typeof createRandom>;
