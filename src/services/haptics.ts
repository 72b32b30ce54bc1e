export interface Haptics {
  playPulse(): void;
}
