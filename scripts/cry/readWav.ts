import {readFileSync} from 'node:fs';
import {WaveFile} from 'wavefile';
import {DETECTOR_SAMPLE_RATE} from '../../src/domain/cry/cryDetector';
import {resample} from './resample';

/** wavefile types its `fmt` chunk as `object`. */
type FormatChunk = {
  audioFormat: number;
  numChannels: number;
  sampleRate: number;
  bitsPerSample: number;
  subformat: number[];
};

const FORMAT_PCM = 1;
const FORMAT_FLOAT = 3;
const FORMAT_A_LAW = 6;
const FORMAT_MU_LAW = 7;
const FORMAT_EXTENSIBLE = 0xfffe;

function getFormatChunk(wav: WaveFile): FormatChunk {
  return wav.fmt as FormatChunk;
}

/** Returns interleaved samples with a full scale of 1. */
function decodeSamples(wav: WaveFile): Float64Array {
  const {audioFormat, subformat, bitsPerSample} = getFormatChunk(wav);
  const format = audioFormat === FORMAT_EXTENSIBLE ? subformat[0] : audioFormat;
  switch (format) {
    case FORMAT_PCM:
      return decodeIntegerSamples(wav);
    case FORMAT_A_LAW:
      wav.fromALaw();
      return decodeIntegerSamples(wav);
    case FORMAT_MU_LAW:
      wav.fromMuLaw();
      return decodeIntegerSamples(wav);
    case FORMAT_FLOAT:
      return decodeFloatSamples(wav, bitsPerSample);
    default:
      throw new Error(
        `Unsupported WAV format code ${format}; expected PCM, float, A-law or mu-law`,
      );
  }
}

function decodeIntegerSamples(wav: WaveFile): Float64Array {
  const {bitsPerSample} = getFormatChunk(wav);
  const fullScale = 2 ** (bitsPerSample - 1);
  // Only 8-bit samples are unsigned.
  const zeroValue = bitsPerSample === 8 ? fullScale : 0;
  return wav.getSamples(true).map(sample => (sample - zeroValue) / fullScale);
}

/** getSamples reads the floats of an extensible file as integers. */
function decodeFloatSamples(
  wav: WaveFile,
  bitsPerSample: number,
): Float64Array {
  const {samples: bytes} = wav.data as {samples: Uint8Array};
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const isLittleEndian = wav.container !== 'RIFX';
  const byteCount = bitsPerSample / 8;
  return Float64Array.from({length: bytes.length / byteCount}, (_, index) =>
    bitsPerSample === 64
      ? view.getFloat64(index * byteCount, isLittleEndian)
      : view.getFloat32(index * byteCount, isLittleEndian),
  );
}

function downmixToMono(
  interleaved: Float64Array,
  channelCount: number,
): Float32Array {
  const mono = new Float32Array(Math.floor(interleaved.length / channelCount));
  for (let index = 0; index < mono.length * channelCount; index++) {
    mono[Math.floor(index / channelCount)] += interleaved[index] / channelCount;
  }
  return mono;
}

/** Reads a WAV file as mono at DETECTOR_SAMPLE_RATE, or throws with its path. */
export function readWav(filePath: string): Float32Array {
  try {
    const wav = new WaveFile(readFileSync(filePath));
    const {numChannels, sampleRate} = getFormatChunk(wav);
    const mono = downmixToMono(decodeSamples(wav), numChannels);
    if (mono.length === 0) {
      throw new Error('The file contains no samples');
    }
    return resample(mono, sampleRate, DETECTOR_SAMPLE_RATE);
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new Error(`Cannot read WAV file ${filePath}: ${reason}`, {
      cause: error,
    });
  }
}
