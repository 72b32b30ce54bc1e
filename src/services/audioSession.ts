export interface AudioSessionOptions {
  isRecording: boolean;
  isMixedWithOthers: boolean;
}

export type Interruption =
  {type: 'began'} | {type: 'ended'; shouldResume: boolean};

/** The app's claim on the phone's audio: the iOS session and Android audio focus. */
export interface AudioSession {
  /** Can be called again while active, to change `options` or regain focus. */
  activate(options: AudioSessionOptions): Promise<void>;
  deactivate(): Promise<void>;
  /** When another app takes the audio for good, `ended` never follows `began`. */
  onInterruption(handler: (interruption: Interruption) => void): void;
  onHeadphonesDisconnect(handler: () => void): void;
}
