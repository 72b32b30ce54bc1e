import type {
  Microphone,
  MicrophoneOptions,
} from '../../src/services/microphone';

const BLOCK_LENGTH = 2048;
/** About -70 dBFS, so that a computer without a microphone still has a quiet room to hear. */
const ROOM_AMPLITUDE = 0.0005;

interface Capture {
  context: AudioContext;
  input: AudioNode;
  stream: MediaStream | null;
}

/** The browser's microphone, mixed with any audio that the dev panel plays into it. */
export class BrowserMicrophone implements Microphone {
  isStalled = false;
  private capture: Capture | null = null;

  async start({sampleRate, onSamples}: MicrophoneOptions) {
    await this.stop();
    const stream = await navigator.mediaDevices
      .getUserMedia({
        audio: {
          autoGainControl: false,
          echoCancellation: false,
          noiseSuppression: false,
        },
      })
      .catch(() => null);
    const context = new AudioContext({sampleRate});
    const input = context.createScriptProcessor(BLOCK_LENGTH, 1, 1);
    input.onaudioprocess = ({inputBuffer}) => {
      if (!this.isStalled) {
        onSamples(
          inputBuffer
            .getChannelData(0)
            .map(sample => sample + ROOM_AMPLITUDE * (2 * Math.random() - 1)),
        );
      }
    };
    input.connect(context.destination);
    if (stream) {
      context.createMediaStreamSource(stream).connect(input);
    }
    this.capture = {context, input, stream};
  }

  async stop() {
    const {capture} = this;
    this.capture = null;
    capture?.stream?.getTracks().forEach(track => track.stop());
    await capture?.context.close();
  }

  /** `samples` are at the capture's sample rate. */
  playSamples(samples: Float32Array) {
    const buffer = this.capture?.context.createBuffer(
      1,
      samples.length,
      this.capture.context.sampleRate,
    );
    buffer?.getChannelData(0).set(samples);
    this.playBuffer(buffer);
  }

  async playFile(file: File) {
    this.playBuffer(
      await this.capture?.context.decodeAudioData(await file.arrayBuffer()),
    );
  }

  private playBuffer(buffer: AudioBuffer | undefined) {
    if (this.capture && buffer) {
      const source = new AudioBufferSourceNode(this.capture.context, {buffer});
      source.connect(this.capture.input);
      source.start();
    }
  }
}
