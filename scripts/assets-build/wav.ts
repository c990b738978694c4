export const SAMPLE_RATE = 44_100;

/** Encodes `samples`, from −1 to 1, as 16-bit mono PCM: both systems accept it for notifications. */
export function encodeWav(samples: readonly number[]): Buffer {
  const headerSize = 44;
  const wav = Buffer.alloc(headerSize + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per frame
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(wav.length - headerSize, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(Math.round(sample * 0x7fff), headerSize + index * 2),
  );
  return wav;
}
