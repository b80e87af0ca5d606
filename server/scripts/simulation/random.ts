import { createCipheriv, createHash } from 'node:crypto';

const BLOCK_BYTE_COUNT = 65_536;
const UINT32_BYTE_COUNT = 4;

/** Yields reproducible numbers in (0, 1) from the AES-CTR keystream of `seed`. */
function* generateUniformValues(seed: string): Generator<number, never> {
  const key = createHash('sha256').update(seed).digest();
  const cipher = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  for (;;) {
    const block = cipher.update(Buffer.alloc(BLOCK_BYTE_COUNT));
    for (let offset = 0; offset < block.length; offset += UINT32_BYTE_COUNT) {
      yield (block.readUInt32LE(offset) + 0.5) / 2 ** 32;
    }
  }
}

export class SeededRandom {
  private readonly values: Generator<number, never>;

  constructor(seed: string) {
    this.values = generateUniformValues(seed);
  }

  sampleUniform(min = 0, max = 1): number {
    return min + (max - min) * this.values.next().value;
  }

  sampleBernoulli(probability: number): boolean {
    return this.sampleUniform() < probability;
  }

  /** Samples a normal distribution with a mean of 0, by the Box-Muller transform. */
  sampleNormal(standardDeviation: number): number {
    const radius = Math.sqrt(-2 * Math.log(this.sampleUniform()));
    const angle = this.sampleUniform(0, 2 * Math.PI);
    return standardDeviation * radius * Math.cos(angle);
  }
}
