export interface NowPlaying {
  title: string;
  subtitle: string;
  isPlaying: boolean;
}

export type MediaCommand = 'play' | 'pause';

/** The lock-screen controls. On Android, showing them runs the foreground service. */
export interface MediaControls {
  show(nowPlaying: NowPlaying): Promise<void>;
  hide(): Promise<void>;
  onCommand(handler: (command: MediaCommand) => void): void;
}
