import { createHash } from 'node:crypto';

/** A sequence of choices that depends only on `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer from 0 up to, but excluding, `limit`. */
  getInteger(limit: number): number {
    const digest = createHash('sha1').update(`${this.seed}/${this.drawCount++}`).digest();
    return digest.readUInt32BE() % limit;
  }

  isChosen(percentage: number): boolean {
    return this.getInteger(100) < percentage;
  }

  pickElement<Element>(elements: readonly Element[]): Element | undefined {
    return elements[this.getInteger(elements.length || 1)];
  }
}
