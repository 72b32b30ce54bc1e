import {execFileSync} from 'node:child_process';
import {SAMPLE_RATE_HZ, type Channels} from '../dsp/signal';

/** Constant bit rate would quantise the two loop points differently. */
export const VBR_MP3 = ['-c:a', 'libmp3lame', '-q:a', '4'];
const RAW_FORMAT = ['-f', 'f32le', '-ar', String(SAMPLE_RATE_HZ)];
/** Omits version strings, so that equal samples give equal bytes. */
const BIT_EXACT = ['-fflags', '+bitexact', '-flags:a', '+bitexact'];

function runFfmpeg(args: string[], input?: Uint8Array): Buffer {
  try {
    return execFileSync('ffmpeg', ['-v', 'error', '-y', ...args], {
      input,
      maxBuffer: Infinity,
    });
  } catch (cause) {
    throw new Error(
      `ffmpeg ${args.join(' ')} failed; ffmpeg with libmp3lame must be on PATH`,
      {cause},
    );
  }
}

export function encodeFile(
  path: string,
  channels: Channels,
  codecArgs: string[],
): void {
  const count = channels.length;
  const interleaved = new Float32Array(count * channels[0].length).map(
    (_, index) => channels[index % count][Math.floor(index / count)],
  );
  const inputArgs = [...RAW_FORMAT, '-ac', String(count), '-i', '-'];
  runFfmpeg(
    [...inputArgs, ...codecArgs, ...BIT_EXACT, path],
    new Uint8Array(interleaved.buffer),
  );
}

export function decodeFile(path: string, channelCount: number): Channels {
  const bytes = runFfmpeg(['-i', path, ...RAW_FORMAT, '-']);
  const interleaved = new Float32Array(new Uint8Array(bytes).buffer);
  return Array.from({length: channelCount}, (_, channel) =>
    interleaved.filter((__, index) => index % channelCount === channel),
  );
}
