import fc from 'fast-check';

/** An NEC frame of `hex`, whose bits are written in transmission order. */
export function buildNecTimings(hex: string) {
  const bits = [...hex].flatMap(digit => [...parseInt(digit, 16).toString(2).padStart(4, '0')]);
  return [9000, 4500, ...bits.flatMap(bit => [560, bit === '1' ? 1690 : 560]), 560];
}

/** A receiver's errors: a clock that is off, marks stretched at the cost of spaces, and jitter. */
export const distortionArbitrary = fc.record({
  clockPercent: fc.integer({ min: 97, max: 103 }),
  stretchUs: fc.integer({ min: -60, max: 100 }),
  jitterUs: fc.array(fc.integer({ min: -30, max: 30 }), { minLength: 7, maxLength: 7 }),
});

export function distortTimings(timings: number[], { clockPercent, stretchUs, jitterUs }) {
  return timings.map((duration, index) =>
    Math.round(
      (duration * clockPercent) / 100 +
        (index % 2 === 0 ? stretchUs : -stretchUs) +
        jitterUs[index % jitterUs.length],
    ),
  );
}
