import {
  getIntroFile,
  SOUND_SAMPLE_RATE,
  type Sound,
} from '../../src/domain/catalogue';
import type {AudioOutput} from '../../src/services/audioOutput';
import {FakeAudioNode, FakeGainNode, FakeSourceNode} from './fakeAudioNodes';
import {nativeTimers, type NativeTimeoutId} from './nativeTimers';

/** An intro plays only when `decodeDelayMs` is longer than this. */
const INTRO_DELAY_MS = 20;
const STEREO_BYTES_PER_MS = (2 * 4 * SOUND_SAMPLE_RATE) / 1000;

/** Records the audio graph against a clock that, like the phone's, stands still while suspended. */
export class FakeAudioOutput implements AudioOutput {
  readonly loopPointBiasFrames = 0;
  /** Every source that has had a sound, including ended ones. */
  readonly soundSources: FakeSourceNode[] = [];
  readonly decodedSoundIds: string[] = [];
  readonly failingSoundIds = new Set<string>();
  decodeDelayMs = 0;
  canResume = true;

  private activeSources: FakeSourceNode[] = [];
  private elapsedMs = 0;
  private resumedAt: number | null = null;
  private endTimeoutId: NativeTimeoutId;

  readonly context = Object.defineProperty(
    {
      currentTime: 0,
      destination: new FakeAudioNode(),
      createGain: () => new FakeGainNode(),
    },
    'currentTime',
    {get: () => this.getElapsedMs() / 1000},
  );

  get isRunning() {
    return this.resumedAt !== null;
  }

  decodeSound(sound: Sound) {
    this.decodedSoundIds.push(sound.id);
    return this.decodeFile(sound, this.decodeDelayMs);
  }

  decodeIntro(sound: Sound) {
    return this.decodeFile(
      {...sound, assetFile: getIntroFile(sound), durationMs: 4000},
      INTRO_DELAY_MS,
    );
  }

  private async decodeFile(sound: Sound, delayMs: number) {
    if (delayMs > 0) {
      await new Promise<void>(resolve =>
        nativeTimers.setTimeout(resolve, delayMs),
      );
    }
    if (this.failingSoundIds.has(sound.id)) {
      throw new Error(`Cannot decode ${sound.assetFile}`);
    }
    return {
      byteLength: sound.durationMs * STEREO_BYTES_PER_MS,
      createSource: (onEnded: () => void) => {
        const source = this.createSource(sound, onEnded);
        this.soundSources.push(source);
        return source;
      },
    };
  }

  createSilentSource(onEnded: () => void) {
    return this.createSource(null, onEnded);
  }

  async resume() {
    if (!this.canResume) {
      throw new Error('Cannot resume the audio context');
    }
    this.resumedAt ??= Date.now();
    this.scheduleNextEnd();
  }

  async suspend() {
    this.elapsedMs = this.getElapsedMs();
    this.resumedAt = null;
    this.scheduleNextEnd();
  }

  /** The sounds that are being rendered, with the gain of each from source to destination. */
  getGains(): Record<string, number> {
    const sources = this.isRunning ? this.activeSources : [];
    return Object.fromEntries(
      sources.flatMap(source =>
        source.sound
          ? [[source.sound.id, source.getGainAt(this.context.currentTime)]]
          : [],
      ),
    );
  }

  /** The ids of the sources that hold memory, in order of creation. */
  getActiveSoundIds(): string[] {
    return this.activeSources.flatMap(({sound}) => (sound ? [sound.id] : []));
  }

  private getElapsedMs() {
    return (
      this.elapsedMs +
      (this.resumedAt === null ? 0 : Date.now() - this.resumedAt)
    );
  }

  private createSource(sound: Sound | null, onEnded: () => void) {
    const source = new FakeSourceNode(sound, onEnded, () =>
      this.scheduleNextEnd(),
    );
    this.activeSources.push(source);
    return source;
  }

  private getDelayMs(source: FakeSourceNode) {
    return Math.round(source.stopTime * 1000) - this.getElapsedMs();
  }

  private scheduleNextEnd() {
    nativeTimers.clearTimeout(this.endTimeoutId);
    const delayMs = Math.min(
      ...this.activeSources.map(source => this.getDelayMs(source)),
    );
    if (this.isRunning && delayMs < Infinity) {
      this.endTimeoutId = nativeTimers.setTimeout(
        () => this.endDueSources(),
        delayMs,
      );
    }
  }

  private endDueSources() {
    const dueSources = this.activeSources.filter(
      source => this.getDelayMs(source) <= 0,
    );
    this.activeSources = this.activeSources.filter(
      source => !dueSources.includes(source),
    );
    dueSources.forEach(source => source.onEnded());
    this.scheduleNextEnd();
  }
}
