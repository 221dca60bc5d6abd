import { pcmBytes, wavHeader } from './wav';

test('the header describes 16-bit PCM of the given length', () => {
  const header = Buffer.from(wavHeader(1000, 1, 48_000));
  expect([header.toString('latin1', 0, 4), header.toString('latin1', 8, 16), header.toString('latin1', 36, 40)])
    .toEqual(['RIFF', 'WAVEfmt ', 'data']);
  expect([4, 16, 24, 28, 40].map((at) => header.readUInt32LE(at))).toEqual([2036, 16, 48_000, 96_000, 2000]);
  expect([20, 22, 32, 34].map((at) => header.readUInt16LE(at))).toEqual([1, 1, 2, 16]);
});

test('samples are little-endian, and a view gives only its own', () => {
  expect([...pcmBytes(new Int16Array([7, 0x1234, -2, 7]).subarray(1, 3))]).toEqual([0x34, 0x12, 0xfe, 0xff]);
});
