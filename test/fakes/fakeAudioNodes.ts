import type {Sound} from '../../src/domain/catalogue';
import type {
  AudioNode,
  AudioParam,
  BufferSourceNode,
  GainNode,
} from '../../src/services/audioOutput';

export type AutomationCall =
  | {
      method: 'setValueAtTime' | 'linearRampToValueAtTime';
      value: number;
      time: number;
    }
  | {method: 'cancelAndHoldAtTime'; time: number};

/** Records its automation, and evaluates it by the Web Audio rules. */
class FakeAudioParam implements AudioParam {
  value = 1;
  readonly calls: AutomationCall[] = [];
  private events: Array<{isRamp: boolean; value: number; time: number}> = [];

  setValueAtTime(value: number, time: number) {
    this.calls.push({method: 'setValueAtTime', value, time});
    this.events.push({isRamp: false, value, time});
  }

  linearRampToValueAtTime(value: number, time: number) {
    this.calls.push({method: 'linearRampToValueAtTime', value, time});
    this.events.push({isRamp: true, value, time});
  }

  cancelAndHoldAtTime(time: number) {
    this.calls.push({method: 'cancelAndHoldAtTime', time});
    const heldEvent = {isRamp: false, value: this.getValueAt(time), time};
    this.events = [heldEvent];
  }

  /** Valid from the latest `cancelAndHoldAtTime` onwards. */
  getValueAt(time: number): number {
    let previous = {value: this.value, time: 0};
    for (const event of this.events) {
      if (event.time > time) {
        const progress = event.isRamp
          ? (time - previous.time) / (event.time - previous.time)
          : 0;
        return previous.value + (event.value - previous.value) * progress;
      }
      previous = event;
    }
    return previous.value;
  }
}

export class FakeAudioNode implements AudioNode {
  /** Kept after `disconnect`, for rendering. */
  output: AudioNode | null = null;
  isConnected = false;

  connect(destination: AudioNode) {
    this.output = destination;
    this.isConnected = true;
  }

  disconnect() {
    this.isConnected = false;
  }
}

export class FakeGainNode extends FakeAudioNode implements GainNode {
  readonly gain = new FakeAudioParam();
}

export class FakeSourceNode extends FakeAudioNode implements BufferSourceNode {
  loop = false;
  loopStart = 0;
  loopEnd = 0;
  startTime = Infinity;
  stopTime = Infinity;
  offset = 0;

  constructor(
    /** Null for a silent source. */
    readonly sound: Sound | null,
    readonly onEnded: () => void,
    private readonly onStopScheduled: () => void,
  ) {
    super();
  }

  start(time: number, offset = 0) {
    this.startTime = time;
    this.offset = offset;
  }

  stop(time: number) {
    this.stopTime = time;
    this.onStopScheduled();
  }

  /** The product of the gains between this source and the destination. */
  getGainAt(time: number): number {
    let gain = 1;
    for (
      let node = this.output;
      node instanceof FakeGainNode;
      node = node.output
    ) {
      gain *= node.gain.getValueAt(time);
    }
    return gain;
  }
}
