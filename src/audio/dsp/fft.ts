/**
 * A 2048-point complex FFT (8 × 8 × 8 × 4), shaped for an interpreter, where array accesses cost far more
 * than arithmetic: every butterfly works in locals, and windowing, gain and overlap-add ride on passes that
 * touch the data anyway.
 *
 * The forward transform decimates in frequency and the inverse in time, so the spectrum between them is
 * never put in order: bin `k` lies at `BIN_SLOT[k]`. Neither direction scales.
 */
export const FFT_SIZE = 2048;

export const BIN_SLOT = Uint16Array.from(
  { length: FFT_SIZE },
  (_, k) => ((k & 7) << 8) | (((k >> 3) & 7) << 5) | (((k >> 6) & 7) << 2) | (k >> 9),
);

type Samples = Float32Array | Float64Array;

/** Constants for a butterfly's eight legs. Hermes reads a property much faster than an array element. */
type Legs = Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g' | 'h', number>;

/** A window, laid out in the order in which the outermost pass meets it. */
export type FoldedWindow = Legs[];

interface Stage {
  /** The distance between a butterfly's legs. */
  stride: number;
  cos: Legs[];
  sin: Legs[];
}

function legTable(rows: number, value: (row: number, leg: number) => number): Legs[] {
  return Array.from({ length: rows }, (_, row) => {
    const [a, b, c, d, e, f, g, h] = Array.from({ length: 8 }, (__, leg) => value(row, leg));
    return { a, b, c, d, e, f, g, h };
  });
}

function createStage(stride: number): Stage {
  const turn = (-2 * Math.PI) / (8 * stride);
  return {
    stride,
    cos: legTable(stride, (row, leg) => Math.cos(turn * row * leg)),
    sin: legTable(stride, (row, leg) => Math.sin(turn * row * leg)),
  };
}

const [OUTER, MIDDLE, INNER] = [256, 32, 4].map(createStage);

export function foldWindow(weightAt: (index: number) => number): FoldedWindow {
  return legTable(OUTER.stride, (row, leg) => weightAt(row + leg * OUTER.stride));
}

/**
 * One radix-8 pass. Forward, it windows (if asked), combines, then twiddles. Backward, it twiddles, combines,
 * then windows and adds to the output (if asked). Swapping real and imaginary makes the backward one inverse.
 */
// prettier-ignore
function radix8(
  stage: Stage, backward: boolean, window: FoldedWindow | null,
  inRe: Samples, inIm: Samples, outRe: Samples, outIm: Samples,
): void {
  const { stride, cos, sin } = stage;
  const size = FFT_SIZE, blockSize = 8 * stride, root = Math.SQRT1_2;
  for (let row = 0; row < stride; row++) {
    const { b: bc, c: cc, d: dc, e: ec, f: fc, g: gc, h: hc } = cos[row];
    const { b: bs, c: cs, d: ds, e: es, f: fs, g: gs, h: hs } = sin[row];
    for (let a = row; a < size; a += blockSize) {
      const b = a + stride, c = b + stride, d = c + stride, e = d + stride;
      const f = e + stride, g = f + stride, h = g + stride;
      let ar = inRe[a], ai = inIm[a], br = inRe[b], bi = inIm[b];
      let cr = inRe[c], ci = inIm[c], dr = inRe[d], di = inIm[d];
      let er = inRe[e], ei = inIm[e], fr = inRe[f], fi = inIm[f];
      let gr = inRe[g], gi = inIm[g], hr = inRe[h], hi = inIm[h];
      let t: number;

      if (backward) {
        t = br * bc - bi * bs; bi = br * bs + bi * bc; br = t;
        t = cr * cc - ci * cs; ci = cr * cs + ci * cc; cr = t;
        t = dr * dc - di * ds; di = dr * ds + di * dc; dr = t;
        t = er * ec - ei * es; ei = er * es + ei * ec; er = t;
        t = fr * fc - fi * fs; fi = fr * fs + fi * fc; fr = t;
        t = gr * gc - gi * gs; gi = gr * gs + gi * gc; gr = t;
        t = hr * hc - hi * hs; hi = hr * hs + hi * hc; hr = t;
      } else if (window) {
        const w = window[row];
        t = w.a; ar *= t; ai *= t;   t = w.b; br *= t; bi *= t;
        t = w.c; cr *= t; ci *= t;   t = w.d; dr *= t; di *= t;
        t = w.e; er *= t; ei *= t;   t = w.f; fr *= t; fi *= t;
        t = w.g; gr *= t; gi *= t;   t = w.h; hr *= t; hi *= t;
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

      if (!backward) {
        outRe[a] = y0r;                 outIm[a] = y0i;
        outRe[b] = y1r * bc - y1i * bs; outIm[b] = y1r * bs + y1i * bc;
        outRe[c] = y2r * cc - y2i * cs; outIm[c] = y2r * cs + y2i * cc;
        outRe[d] = y3r * dc - y3i * ds; outIm[d] = y3r * ds + y3i * dc;
        outRe[e] = y4r * ec - y4i * es; outIm[e] = y4r * es + y4i * ec;
        outRe[f] = y5r * fc - y5i * fs; outIm[f] = y5r * fs + y5i * fc;
        outRe[g] = y6r * gc - y6i * gs; outIm[g] = y6r * gs + y6i * gc;
        outRe[h] = y7r * hc - y7i * hs; outIm[h] = y7r * hs + y7i * hc;
      } else if (window) {
        const w = window[row];
        t = w.a; outRe[a] += y0r * t; outIm[a] += y0i * t;   t = w.b; outRe[b] += y1r * t; outIm[b] += y1i * t;
        t = w.c; outRe[c] += y2r * t; outIm[c] += y2i * t;   t = w.d; outRe[d] += y3r * t; outIm[d] += y3i * t;
        t = w.e; outRe[e] += y4r * t; outIm[e] += y4i * t;   t = w.f; outRe[f] += y5r * t; outIm[f] += y5i * t;
        t = w.g; outRe[g] += y6r * t; outIm[g] += y6i * t;   t = w.h; outRe[h] += y7r * t; outIm[h] += y7i * t;
      } else {
        outRe[a] = y0r; outIm[a] = y0i;   outRe[b] = y1r; outIm[b] = y1i;
        outRe[c] = y2r; outIm[c] = y2i;   outRe[d] = y3r; outIm[d] = y3i;
        outRe[e] = y4r; outIm[e] = y4i;   outRe[f] = y5r; outIm[f] = y5i;
        outRe[g] = y6r; outIm[g] = y6i;   outRe[h] = y7r; outIm[h] = y7i;
      }
    }
  }
}

/** The last forward pass. Given gains, it also applies them and does the first inverse pass. */
// prettier-ignore
function radix4(re: Float64Array, im: Float64Array, gains: Float64Array | null): void {
  for (let a = 0, size = FFT_SIZE; a < size; a += 4) {
    const b = a + 1, c = a + 2, d = a + 3;
    let ga = 1, gb = 1, gc = 1, gd = 1;
    if (gains) {
      ga = gains[a]; gb = gains[b]; gc = gains[c]; gd = gains[d];
      // Most regions are narrow, so most bins are dropped and need not be computed.
      if (ga === 0 && gb === 0 && gc === 0 && gd === 0) {
        re[a] = im[a] = re[b] = im[b] = re[c] = im[c] = re[d] = im[d] = 0;
        continue;
      }
    }
    const ar = re[a], ai = im[a], br = re[b], bi = im[b], cr = re[c], ci = im[c], dr = re[d], di = im[d];
    const p0r = ar + cr, p0i = ai + ci, p1r = ar - cr, p1i = ai - ci;
    const p2r = br + dr, p2i = bi + di, p3r = bi - di, p3i = dr - br;
    const y0r = (p0r + p2r) * ga, y0i = (p0i + p2i) * ga, y2r = (p0r - p2r) * gc, y2i = (p0i - p2i) * gc;
    const y1r = (p1r + p3r) * gb, y1i = (p1i + p3i) * gb, y3r = (p1r - p3r) * gd, y3i = (p1i - p3i) * gd;
    if (gains) {
      const q0r = y0r + y2r, q0i = y0i + y2i, q1r = y0r - y2r, q1i = y0i - y2i;
      const q2r = y1r + y3r, q2i = y1i + y3i, q3r = y3i - y1i, q3i = y1r - y3r;
      re[a] = q0r + q2r; im[a] = q0i + q2i;   re[b] = q1r + q3r; im[b] = q1i + q3i;
      re[c] = q0r - q2r; im[c] = q0i - q2i;   re[d] = q1r - q3r; im[d] = q1i - q3i;
    } else {
      re[a] = y0r; im[a] = y0i;   re[b] = y1r; im[b] = y1i;
      re[c] = y2r; im[c] = y2i;   re[d] = y3r; im[d] = y3i;
    }
  }
}

/** Shared by every job: each call below fills and uses it without yielding. */
const work = { re: new Float64Array(FFT_SIZE), im: new Float64Array(FFT_SIZE) };

export type Spectrum = typeof work;

function forward(inRe: Samples, inIm: Samples, window: FoldedWindow, gains: Float64Array | null): void {
  const { re, im } = work;
  radix8(OUTER, false, window, inRe, inIm, re, im);
  radix8(MIDDLE, false, null, re, im, re, im);
  radix8(INNER, false, null, re, im, re, im);
  radix4(re, im, gains);
}

/** The spectrum of the windowed input, in slot order. It is valid until the next call into this module. */
export function transform(inRe: Samples, inIm: Samples, window: FoldedWindow): Spectrum {
  forward(inRe, inIm, window, null);
  return work;
}

/** Windows and transforms the input, scales each slot by its gain, inverts, windows and adds to the output. */
export function filterAndAdd(
  input: [Samples, Samples],
  window: FoldedWindow,
  gains: Float64Array,
  output: [Samples, Samples],
): void {
  const { re, im } = work;
  forward(input[0], input[1], window, gains);
  radix8(INNER, true, null, im, re, im, re);
  radix8(MIDDLE, true, null, im, re, im, re);
  radix8(OUTER, true, window, im, re, output[1], output[0]);
}
