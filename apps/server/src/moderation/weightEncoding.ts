/** `weights` is base64 of one signed byte per feature; a byte times `scale` is the weight. */
export type EncodedWeights = Readonly<{ scale: number; weights: string }>;

const MAX_INT8 = 127;

export function encodeWeights(weights: Float64Array): EncodedWeights {
  const scale = weights.reduce((max, weight) => Math.max(max, Math.abs(weight)), 0) / MAX_INT8;
  const bytes = new Int8Array(weights.map((weight) => Math.round(weight / scale)));
  return { scale, weights: Buffer.from(bytes.buffer).toString('base64') };
}

export function decodeWeights({ scale, weights }: EncodedWeights): Float32Array {
  const bytes = new Int8Array(Buffer.from(weights, 'base64'));
  return new Float32Array(bytes).map((byte) => byte * scale);
}
