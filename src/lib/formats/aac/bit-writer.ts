export interface BitWriter {
  /** Appends up to 24 bits, the highest first. */
  put(value: number, bitCount: number): void;
  /** Pads to a whole byte, hands over a copy of what was written, and starts again. */
  take(): Uint8Array;
}

export function createBitWriter(capacityBytes: number): BitWriter {
  const bytes = new Uint8Array(capacityBytes);
  let length = 0;
  let pending = 0;
  let pendingBits = 0;

  function put(value: number, bitCount: number): void {
    const bits = (pending << bitCount) | value;
    let left = pendingBits + bitCount;
    while (left >= 8) {
      left -= 8;
      bytes[length++] = bits >> left;
    }
    pending = bits;
    pendingBits = left;
  }

  function take(): Uint8Array {
    put(0, (8 - pendingBits) % 8);
    const written = bytes.slice(0, length);
    length = 0;
    return written;
  }

  return { put, take };
}
