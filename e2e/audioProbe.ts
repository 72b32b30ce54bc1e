import type {Page} from 'playwright-core';

/** What the page's audio output has rendered, measured on the audio thread. */
export interface AudioProbe {
  /** The RMS of the latest 0.1 s. */
  level: number;
  /** `Date.now()` at each change from silence to sound. */
  onsetTimes: number[];
  /** `Date.now()` at the latest pointer release. */
  tapTime: number;
}

// A string, because the worklet and the init script run outside the bundle.
const PROCESSOR_SOURCE = `
registerProcessor('probe', class extends AudioWorkletProcessor {
  isSilent = true;
  squareSum = 0;
  frameCount = 0;
  process([[samples = new Float32Array(128)]]) {
    const isSilent = samples.every(sample => Math.abs(sample) < 1e-4);
    if (this.isSilent && !isSilent) this.port.postMessage({onsetTime: Date.now()});
    this.isSilent = isSilent;
    this.squareSum += samples.reduce((sum, sample) => sum + sample * sample, 0);
    this.frameCount += samples.length;
    if (this.frameCount >= sampleRate / 10) {
      this.port.postMessage({level: Math.sqrt(this.squareSum / this.frameCount)});
      this.squareSum = this.frameCount = 0;
    }
    return true;
  }
});`;

const INIT_SCRIPT = `
window.audioProbe = {level: 0, onsetTimes: [], tapTime: 0};
addEventListener('pointerup', () => (audioProbe.tapTime = Date.now()), true);
const probes = new WeakMap();
const connect = AudioNode.prototype.connect;
async function createProbe(context) {
  const module = new Blob([${JSON.stringify(PROCESSOR_SOURCE)}], {type: 'text/javascript'});
  await context.audioWorklet.addModule(URL.createObjectURL(module));
  const probe = new AudioWorkletNode(context, 'probe');
  probe.port.onmessage = ({data}) => data.onsetTime ? audioProbe.onsetTimes.push(data.onsetTime) : (audioProbe.level = data.level);
  connect.call(probe, context.destination);
  return probe;
}
AudioNode.prototype.connect = function (destination) {
  if (destination === this.context.destination && this instanceof GainNode) {
    if (!probes.has(this.context)) probes.set(this.context, createProbe(this.context));
    probes.get(this.context).then(probe => connect.call(this, probe));
  }
  return connect.call(this, destination);
};`;

/** Reloads `page` with a probe on everything that reaches its audio destination. */
export async function installAudioProbe(page: Page) {
  await page.addInitScript(INIT_SCRIPT);
  await page.reload();
}

export function readAudioProbe(page: Page): Promise<AudioProbe> {
  return page.evaluate('audioProbe');
}

export function waitForSound(page: Page) {
  return page.waitForFunction('audioProbe.level > 0.001');
}

export function waitForSilence(page: Page, timeoutMs = 10_000) {
  return page.waitForFunction('audioProbe.level < 1e-6', null, {
    timeout: timeoutMs,
  });
}
