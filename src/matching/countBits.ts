/** Returns the number of 1 bits in a 32-bit integer, by summing them in pairs, nibbles and bytes. */
export function countBits(value: number): number {
  const pairSums = value - ((value >>> 1) & 0x55555555);
  const nibbleSums = (pairSums & 0x33333333) + ((pairSums >>> 2) & 0x33333333);
  const byteSums = (nibbleSums + (nibbleSums >>> 4)) & 0x0f0f0f0f;
  return byteSums % 255;
}
