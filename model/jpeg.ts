/** The phones' decoders accept a truncated JPEG and fill the rest with grey. */
export function hasJpegEndMarker(bytes: Uint8Array): boolean {
  return bytes.at(-2) === 0xff && bytes.at(-1) === 0xd9;
}
