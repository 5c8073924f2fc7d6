import type { Pcm } from './pcm';

const HEADER_BYTES = 44;

/** A 16-bit mono WAV file. Samples beyond ±1 are clipped. */
export function encodeWav({ samples, sampleRate }: Pcm): Uint8Array<ArrayBuffer> {
  const dataBytes = samples.length * 2;
  const bytes = new Uint8Array(HEADER_BYTES + dataBytes);
  const header = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string) => {
    for (let i = 0; i < tag.length; i++) bytes[offset + i] = tag.charCodeAt(i);
  };

  writeTag(0, 'RIFF');
  header.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVEfmt ');
  header.setUint32(16, 16, true); // size of the format chunk
  header.setUint16(20, 1, true); // integer PCM
  header.setUint16(22, 1, true); // channels
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * 2, true); // bytes a second
  header.setUint16(32, 2, true); // bytes a frame
  header.setUint16(34, 16, true); // bits a sample
  writeTag(36, 'data');
  header.setUint32(40, dataBytes, true);

  // Every phone and server is little-endian, as WAV is, and a DataView call a sample is slow.
  const data = new Int16Array(bytes.buffer, HEADER_BYTES);
  for (let i = 0; i < samples.length; i++) {
    const sample = samples[i];
    data[i] = (sample > 1 ? 1 : sample < -1 ? -1 : sample) * 0x7fff;
  }
  return bytes;
}
