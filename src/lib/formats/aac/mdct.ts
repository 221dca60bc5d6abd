/** Samples that a block adds, and spectral lines that it gives. */
export const BLOCK_SIZE = 1024;
const HALF = BLOCK_SIZE / 2;
const FFT_BITS = 9;

interface Turns {
  cos: Float64Array;
  sin: Float64Array;
}

function turns(count: number, angleAt: (index: number) => number): Turns {
  const angles = zeros(count).map((_, index) => angleAt(index));
  return { cos: angles.map(Math.cos), sin: angles.map(Math.sin) };
}

function reverseBits(index: number): number {
  let reversed = 0;
  for (let bit = 0; bit < FFT_BITS; bit++) reversed = (reversed << 1) | ((index >> bit) & 1);
  return reversed;
}

const zeros = (length: number): Float64Array => new Float64Array(length);

/**
 * Gives each block of interleaved stereo to the sine-windowed MDCT that it shares with the block
 * before, and writes the spectra of the mid and the side signal at the scale that AAC decoders expect.
 */
export function createStereoMdct(): (pcm: Int16Array, mid: Float64Array, side: Float64Array) => void {
  const window = turns(HALF, (index) => (Math.PI * (index + 0.5)) / (2 * BLOCK_SIZE));
  const dct = createDct();
  const [foldedMid, foldedSide] = [zeros(BLOCK_SIZE), zeros(BLOCK_SIZE)];
  const [heldMid, heldSide] = [zeros(HALF), zeros(HALF)];
  return (pcm, mid, side) => {
    fold(pcm, 1, window, heldMid, foldedMid);
    fold(pcm, -1, window, heldSide, foldedSide);
    dct(foldedMid, mid);
    dct(foldedSide, side);
  };
}

/** Folds the window's 2,048 samples into 1,024. `held` carries the block's share of the next window. */
function fold(pcm: Int16Array, rightSign: number, { cos, sin }: Turns, held: Float64Array, folded: Float64Array): void {
  for (let index = 0, front = 0, back = 2 * BLOCK_SIZE - 2; front < back; index++, front += 2, back -= 2) {
    const early = pcm[front] + rightSign * pcm[front + 1];
    const late = pcm[back] + rightSign * pcm[back + 1];
    const rising = sin[index];
    const falling = cos[index];
    folded[HALF - 1 - index] = -early * falling - late * rising;
    folded[HALF + index] = held[index];
    held[index] = early * rising - late * falling;
  }
}

/** A DCT-IV, as a complex FFT of half the size between two rotations. */
function createDct(): (input: Float64Array, output: Float64Array) => void {
  const before = turns(HALF, (index) => (-Math.PI * (index + 0.25)) / BLOCK_SIZE);
  const after = turns(HALF, (index) => (-Math.PI * index) / BLOCK_SIZE);
  const twiddles = turns(HALF, (index) => (-2 * Math.PI * index) / HALF);
  const order = new Uint16Array(HALF).map((_, index) => reverseBits(index));
  const [re, im] = [zeros(HALF), zeros(HALF)];
  return (input, output) => {
    rotateIn(input, before, order, re, im);
    fft(re, im, twiddles);
    rotateOut(re, im, after, output);
  };
}

function rotateIn(input: Float64Array, { cos, sin }: Turns, order: Uint16Array, re: Float64Array, im: Float64Array): void {
  for (let index = 0, front = 0, back = BLOCK_SIZE - 1; back > 0; index++, front += 2, back -= 2) {
    const a = input[front], b = input[back], c = cos[index], s = sin[index], to = order[index];
    re[to] = a * c - b * s;
    im[to] = a * s + b * c;
  }
}

function rotateOut(re: Float64Array, im: Float64Array, { cos, sin }: Turns, output: Float64Array): void {
  for (let index = 0, front = 0, back = BLOCK_SIZE - 1; back > 0; index++, front += 2, back -= 2) {
    const a = re[index], b = im[index], c = cos[index], s = sin[index];
    output[front] = a * c - b * s;
    output[back] = -a * s - b * c;
  }
}

/** In place, from bit-reversed input: one radix-2 pass, then four of radix 4. */
function fft(re: Float64Array, im: Float64Array, { cos, sin }: Turns): void {
  const size = re.length;
  for (let a = 0, b = 1; a < size; a += 2, b += 2) {
    const aRe = re[a], aIm = im[a], bRe = re[b], bIm = im[b];
    re[a] = aRe + bRe;
    im[a] = aIm + bIm;
    re[b] = aRe - bRe;
    im[b] = aIm - bIm;
  }
  for (let quarter = 2; quarter < size; quarter *= 4) {
    const group = quarter * 4;
    for (let offset = 0; offset < quarter; offset++) {
      const turn = (offset * size) / group;
      const cos1 = cos[turn], sin1 = sin[turn];
      const cos2 = cos[2 * turn], sin2 = sin[2 * turn];
      const cos3 = cos[3 * turn], sin3 = sin[3 * turn];
      for (let a = offset; a < size; a += group) {
        const b = a + quarter, c = b + quarter, d = c + quarter;
        const aRe = re[a], aIm = im[a], bRe = re[b], bIm = im[b], cRe = re[c], cIm = im[c], dRe = re[d], dIm = im[d];
        const bTurnedRe = bRe * cos2 - bIm * sin2, bTurnedIm = bRe * sin2 + bIm * cos2;
        const cTurnedRe = cRe * cos1 - cIm * sin1, cTurnedIm = cRe * sin1 + cIm * cos1;
        const dTurnedRe = dRe * cos3 - dIm * sin3, dTurnedIm = dRe * sin3 + dIm * cos3;
        const evenSumRe = aRe + bTurnedRe, evenSumIm = aIm + bTurnedIm;
        const evenGapRe = aRe - bTurnedRe, evenGapIm = aIm - bTurnedIm;
        const oddSumRe = cTurnedRe + dTurnedRe, oddSumIm = cTurnedIm + dTurnedIm;
        const oddGapRe = cTurnedRe - dTurnedRe, oddGapIm = cTurnedIm - dTurnedIm;
        re[a] = evenSumRe + oddSumRe;
        im[a] = evenSumIm + oddSumIm;
        re[b] = evenGapRe + oddGapIm;
        im[b] = evenGapIm - oddGapRe;
        re[c] = evenSumRe - oddSumRe;
        im[c] = evenSumIm - oddSumIm;
        re[d] = evenGapRe - oddGapIm;
        im[d] = evenGapIm + oddGapRe;
      }
    }
  }
}
