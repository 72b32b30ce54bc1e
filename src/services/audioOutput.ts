import type {Sound} from '../domain/catalogue';

// The subset of Web Audio that the engine uses. The phone library, browsers
// and node-web-audio-api all satisfy it structurally.

export interface AudioParam {
  value: number;
  setValueAtTime(value: number, time: number): unknown;
  linearRampToValueAtTime(value: number, time: number): unknown;
  cancelAndHoldAtTime(time: number): unknown;
}

export interface AudioNode {
  connect(destination: AudioNode): unknown;
  disconnect(): void;
}

export interface GainNode extends AudioNode {
  readonly gain: AudioParam;
}

export interface SourceNode extends AudioNode {
  start(time: number): void;
  stop(time: number): void;
}

/** Set the loop properties before `start`. */
export interface BufferSourceNode extends SourceNode {
  loop: boolean;
  loopStart: number;
  loopEnd: number;
  start(time: number, offset?: number): void;
}

export interface AudioContext {
  /** Seconds of rendered audio. It stands still while the output is suspended. */
  readonly currentTime: number;
  readonly destination: AudioNode;
  createGain(): GainNode;
}

export interface DecodedSound {
  readonly byteLength: number;
  /** On the phone, each source holds its own copy of the samples until it ends. */
  createSource(onEnded: () => void): BufferSourceNode;
}

export interface AudioOutput {
  readonly context: AudioContext;
  /**
   * Added to loop points. The phone library truncates them to frames and needs
   * 0.5 against rounding error; a browser interpolates between frames and needs 0.
   */
  readonly loopPointBiasFrames: number;
  decodeSound(sound: Sound): Promise<DecodedSound>;
  /** Decodes the file that `getIntroFile` names. */
  decodeIntro(sound: Sound): Promise<DecodedSound>;
  createSilentSource(onEnded: () => void): SourceNode;
  resume(): Promise<void>;
  /** On the phone this also ends every source; a silent one ends without calling `onEnded`. */
  suspend(): Promise<void>;
}
