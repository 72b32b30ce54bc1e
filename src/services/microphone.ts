export interface MicrophoneOptions {
  sampleRate: number;
  /** Receives mono blocks of about 0.1 s. */
  onSamples(samples: Float32Array): void;
  /** The user pressed Stop on the Android recording notification. */
  onStopRequest(): void;
}

export interface Microphone {
  /** Restarts a capture that is already running, and keeps its background service. */
  start(options: MicrophoneOptions): Promise<void>;
  /** Safe to call when not capturing. */
  stop(): Promise<void>;
}
