import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {OfflineAudioContext} from 'node-web-audio-api';
import {SOUND_SAMPLE_RATE} from '../src/domain/catalogue';
import {FakeGainNode} from './fakes/fakeAudioNodes';

/** Decodes the bundled file of `sound`. */
export function decodeSoundFile(sound) {
  const bytes = readFileSync(
    join(__dirname, '../src/assets/sounds', sound.assetFile),
  );
  return new OfflineAudioContext(1, 1, SOUND_SAMPLE_RATE).decodeAudioData(
    Uint8Array.from(bytes).buffer,
  );
}

/**
 * Renders, with a real Web Audio implementation and the bundled files, the graph
 * and automation that the engine has built on `audioOutput`. Returns the left
 * channel, from audio time 0 to now.
 */
export async function renderAudio(audioOutput) {
  const frameCount = Math.round(
    audioOutput.context.currentTime * SOUND_SAMPLE_RATE,
  );
  const context = new OfflineAudioContext(2, frameCount, SOUND_SAMPLE_RATE);
  const gainNodes = new Map();

  function getNode(fakeNode) {
    if (!(fakeNode instanceof FakeGainNode)) {
      return context.destination;
    }
    if (!gainNodes.has(fakeNode)) {
      const node = context.createGain();
      node.gain.value = fakeNode.gain.value;
      for (const {method, value, time} of fakeNode.gain.calls) {
        node.gain[method](...(value === undefined ? [time] : [value, time]));
      }
      node.connect(getNode(fakeNode.output));
      gainNodes.set(fakeNode, node);
    }
    return gainNodes.get(fakeNode);
  }

  for (const {
    sound,
    loop,
    loopStart,
    loopEnd,
    startTime,
    stopTime,
    offset,
    output,
  } of audioOutput.soundSources) {
    const source = context.createBufferSource();
    Object.assign(source, {
      buffer: await decodeSoundFile(sound),
      loop,
      loopStart,
      loopEnd,
    });
    source.connect(getNode(output));
    source.start(startTime, offset);
    if (stopTime < Infinity) {
      source.stop(stopTime);
    }
  }

  const samples = new Float32Array(frameCount);
  (await context.startRendering()).copyFromChannel(samples, 0);
  return samples;
}

export function sliceSeconds(samples, startSec, endSec) {
  return samples.subarray(
    Math.round(startSec * SOUND_SAMPLE_RATE),
    Math.round(endSec * SOUND_SAMPLE_RATE),
  );
}

export function measureRms(samples) {
  return Math.sqrt(
    samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length,
  );
}

/** Returns a function that gives the gain of `samples` at a time, relative to `sound` looping from `startSec`. */
export async function createGainMeter(samples, sound, startSec = 0) {
  const fileSamples = Float32Array.from(
    (await decodeSoundFile(sound)).getChannelData(0),
  );
  const loopSec = (sound.loopEndMs - sound.loopStartMs) / 1000;
  const halfWindowSec = 0.02;
  return timeSec => {
    const fileSec = sound.loopStartMs / 1000 + ((timeSec - startSec) % loopSec);
    const measureAt = (signal, centerSec) =>
      measureRms(
        sliceSeconds(
          signal,
          centerSec - halfWindowSec,
          centerSec + halfWindowSec,
        ),
      );
    return measureAt(samples, timeSec) / measureAt(fileSamples, fileSec);
  };
}
