export type Samples = Float32Array | Float64Array;

/** Constants for a butterfly's eight legs. Hermes reads a property faster than an array element. */
export type Legs = Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g' | 'h', number>;

/** A window, laid out in the order in which the outermost pass meets it. */
export type FoldedWindow = Legs[];

export interface Pass {
  /** The distance between a butterfly's legs. */
  stride: number;
  /** The first leg of each butterfly. */
  starts: Uint16Array;
  /** The twiddle factors by position within the stride, or null where they are all 1. */
  turns: ({ cos: Legs; sin: Legs } | null)[];
}

export function legs(valueOf: (leg: number) => number): Legs {
  const [a, b, c, d, e, f, g, h] = [0, 1, 2, 3, 4, 5, 6, 7].map(valueOf);
  return { a, b, c, d, e, f, g, h };
}

export function planPass(size: number, stride: number): Pass {
  const starts = Uint16Array.from({ length: size / 8 }, (_, n) => 8 * n - 7 * (n % stride));
  const turns = Array.from({ length: stride }, (_, row) => {
    const angle = (-2 * Math.PI * row) / (8 * stride);
    const turn = { cos: legs((leg) => Math.cos(angle * leg)), sin: legs((leg) => Math.sin(angle * leg)) };
    return row === 0 ? null : turn;
  });
  return { stride, starts, turns };
}

/**
 * One radix-8 pass. Forward, it windows (if asked), combines, then twiddles. Backward, it twiddles, combines,
 * then windows and adds to the output (if asked). Swapping real and imaginary makes the backward one inverse.
 *
 * It is one flat loop, and each branch loads for itself, because Hermes copies every local at each join.
 */
// prettier-ignore
export function radix8(
  { stride, starts, turns }: Pass, backward: boolean, window: FoldedWindow | null,
  inRe: Samples, inIm: Samples, outRe: Samples, outIm: Samples,
): void {
  const root = Math.SQRT1_2, rowMask = stride - 1;
  for (let n = 0, count = starts.length; n < count; n++) {
    const a = starts[n], b = a + stride, c = b + stride, d = c + stride;
    const e = d + stride, f = e + stride, g = f + stride, h = g + stride;
    const turn = turns[a & rowMask];
    let ar, ai, br, bi, cr, ci, dr, di, er, ei, fr, fi, gr, gi, hr, hi, x, y, u, v: number;

    if (backward && turn) {
      const { cos, sin } = turn;
      ar = inRe[a]; ai = inIm[a];
      x = inRe[b]; y = inIm[b]; u = cos.b; v = sin.b; br = x * u - y * v; bi = x * v + y * u;
      x = inRe[c]; y = inIm[c]; u = cos.c; v = sin.c; cr = x * u - y * v; ci = x * v + y * u;
      x = inRe[d]; y = inIm[d]; u = cos.d; v = sin.d; dr = x * u - y * v; di = x * v + y * u;
      x = inRe[e]; y = inIm[e]; u = cos.e; v = sin.e; er = x * u - y * v; ei = x * v + y * u;
      x = inRe[f]; y = inIm[f]; u = cos.f; v = sin.f; fr = x * u - y * v; fi = x * v + y * u;
      x = inRe[g]; y = inIm[g]; u = cos.g; v = sin.g; gr = x * u - y * v; gi = x * v + y * u;
      x = inRe[h]; y = inIm[h]; u = cos.h; v = sin.h; hr = x * u - y * v; hi = x * v + y * u;
    } else if (!backward && window) {
      const w = window[n];
      u = w.a; ar = inRe[a] * u; ai = inIm[a] * u;   u = w.b; br = inRe[b] * u; bi = inIm[b] * u;
      u = w.c; cr = inRe[c] * u; ci = inIm[c] * u;   u = w.d; dr = inRe[d] * u; di = inIm[d] * u;
      u = w.e; er = inRe[e] * u; ei = inIm[e] * u;   u = w.f; fr = inRe[f] * u; fi = inIm[f] * u;
      u = w.g; gr = inRe[g] * u; gi = inIm[g] * u;   u = w.h; hr = inRe[h] * u; hi = inIm[h] * u;
    } else {
      ar = inRe[a]; ai = inIm[a];   br = inRe[b]; bi = inIm[b];
      cr = inRe[c]; ci = inIm[c];   dr = inRe[d]; di = inIm[d];
      er = inRe[e]; ei = inIm[e];   fr = inRe[f]; fi = inIm[f];
      gr = inRe[g]; gi = inIm[g];   hr = inRe[h]; hi = inIm[h];
    }

    // Sums of opposite legs feed the even outputs, and their differences the odd ones.
    const s0r = ar + er, s0i = ai + ei, d0r = ar - er, d0i = ai - ei;
    const s1r = br + fr, s1i = bi + fi, d1r = br - fr, d1i = bi - fi;
    const s2r = cr + gr, s2i = ci + gi, d2r = cr - gr, d2i = ci - gi;
    const s3r = dr + hr, s3i = di + hi, d3r = dr - hr, d3i = di - hi;

    // Even outputs: a 4-point DFT of the sums.
    const p0r = s0r + s2r, p0i = s0i + s2i, p1r = s0r - s2r, p1i = s0i - s2i;
    const p2r = s1r + s3r, p2i = s1i + s3i, p3r = s1i - s3i, p3i = s3r - s1r;
    const y0r = p0r + p2r, y0i = p0i + p2i, y4r = p0r - p2r, y4i = p0i - p2i;
    const y2r = p1r + p3r, y2i = p1i + p3i, y6r = p1r - p3r, y6i = p1i - p3i;

    // Odd outputs: a 4-point DFT of the differences, each turned a further eighth of a circle.
    const q0r = d0r + d2i, q0i = d0i - d2r, q1r = d0r - d2i, q1i = d0i + d2r;
    const ur = d1r + d3i, ui = d1i - d3r, vr = d1r - d3i, vi = d1i + d3r;
    const q2r = (ur + ui) * root, q2i = (ui - ur) * root, q3r = (vi - vr) * root, q3i = (vr + vi) * root;
    const y1r = q0r + q2r, y1i = q0i + q2i, y5r = q0r - q2r, y5i = q0i - q2i;
    const y3r = q1r + q3r, y3i = q1i - q3i, y7r = q1r - q3r, y7i = q1i + q3i;

    if (!backward && turn) {
      const { cos, sin } = turn;
      outRe[a] = y0r; outIm[a] = y0i;
      u = cos.b; v = sin.b; outRe[b] = y1r * u - y1i * v; outIm[b] = y1r * v + y1i * u;
      u = cos.c; v = sin.c; outRe[c] = y2r * u - y2i * v; outIm[c] = y2r * v + y2i * u;
      u = cos.d; v = sin.d; outRe[d] = y3r * u - y3i * v; outIm[d] = y3r * v + y3i * u;
      u = cos.e; v = sin.e; outRe[e] = y4r * u - y4i * v; outIm[e] = y4r * v + y4i * u;
      u = cos.f; v = sin.f; outRe[f] = y5r * u - y5i * v; outIm[f] = y5r * v + y5i * u;
      u = cos.g; v = sin.g; outRe[g] = y6r * u - y6i * v; outIm[g] = y6r * v + y6i * u;
      u = cos.h; v = sin.h; outRe[h] = y7r * u - y7i * v; outIm[h] = y7r * v + y7i * u;
    } else if (backward && window) {
      const w = window[n];
      u = w.a; outRe[a] += y0r * u; outIm[a] += y0i * u;   u = w.b; outRe[b] += y1r * u; outIm[b] += y1i * u;
      u = w.c; outRe[c] += y2r * u; outIm[c] += y2i * u;   u = w.d; outRe[d] += y3r * u; outIm[d] += y3i * u;
      u = w.e; outRe[e] += y4r * u; outIm[e] += y4i * u;   u = w.f; outRe[f] += y5r * u; outIm[f] += y5i * u;
      u = w.g; outRe[g] += y6r * u; outIm[g] += y6i * u;   u = w.h; outRe[h] += y7r * u; outIm[h] += y7i * u;
    } else {
      outRe[a] = y0r; outIm[a] = y0i;   outRe[b] = y1r; outIm[b] = y1i;
      outRe[c] = y2r; outIm[c] = y2i;   outRe[d] = y3r; outIm[d] = y3i;
      outRe[e] = y4r; outIm[e] = y4i;   outRe[f] = y5r; outIm[f] = y5i;
      outRe[g] = y6r; outIm[g] = y6i;   outRe[h] = y7r; outIm[h] = y7i;
    }
  }
}
