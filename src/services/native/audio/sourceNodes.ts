import {noop} from 'lodash-es';
import {
  ConstantSourceNode,
  type AudioBuffer,
  type AudioBufferSourceNode,
  type AudioScheduledSourceNode,
} from 'react-native-audio-api';
import type {BufferSourceNode, SourceNode} from '../../audioOutput';
import {getLibraryNode} from './graphNodes';
import type {OutputStream} from './outputStream';

/**
 * Calls `onEnded` or `onClose`, whichever comes first. Until then the library
 * holds the callback, and through it `node`: a collected node reports no end.
 */
function observeEnd(
  stream: OutputStream,
  node: AudioScheduledSourceNode,
  onEnded: () => void,
  onClose: () => void,
) {
  const removeCloseHandler = stream.onClose(() => finishWith(onClose));
  node.onEnded = () => finishWith(onEnded);

  function finishWith(callback: () => void) {
    removeCloseHandler();
    node.onEnded = null;
    callback();
  }
}

/**
 * Start and stop wait for the stream. The first `start` would otherwise
 * activate the iOS session itself, before its options have been set.
 */
function wrapSource(
  stream: OutputStream,
  node: AudioScheduledSourceNode,
): SourceNode {
  return {
    connect: destination => node.connect(getLibraryNode(destination, stream)),
    disconnect: () => node.disconnect(),
    start: time =>
      stream.runAfterStart(() => node.start(stream.convertToContextTime(time))),
    stop: time =>
      stream.runAfterStart(() => node.stop(stream.convertToContextTime(time))),
  };
}

/** Has no `buffer` in scope, so that its closures cannot retain one. */
function wrapBufferSource(
  stream: OutputStream,
  node: AudioBufferSourceNode,
  onEnded: () => void,
): BufferSourceNode {
  function releaseSamples() {
    node.buffer = null;
    onEnded();
  }
  observeEnd(stream, node, releaseSamples, releaseSamples);

  const source: BufferSourceNode = {
    ...wrapSource(stream, node),
    loop: false,
    loopStart: 0,
    loopEnd: 0,
    start(time, offset) {
      node.loop = source.loop;
      node.loopStart = source.loopStart;
      node.loopEnd = source.loopEnd;
      stream.runAfterStart(() =>
        node.start(stream.convertToContextTime(time), offset),
      );
    },
  };
  return source;
}

/** The loop properties take effect at `start`. Closing the stream ends the source. */
export function createBufferSource(
  stream: OutputStream,
  buffer: AudioBuffer,
  onEnded: () => void,
): BufferSourceNode {
  const node = stream.context.createBufferSource();
  // The node copies the samples but also keeps what it was assigned. A revoked
  // proxy lets the original be collected once the sound cache evicts it.
  const {proxy, revoke} = Proxy.revocable(buffer, {});
  node.buffer = proxy;
  revoke();
  return wrapBufferSource(stream, node, onEnded);
}

/** A silent source marks a deadline, so closing the stream does not call `onEnded`. */
export function createSilentSource(
  stream: OutputStream,
  onEnded: () => void,
): SourceNode {
  const node = new ConstantSourceNode(stream.context, {offset: 0});
  observeEnd(stream, node, onEnded, noop);
  return wrapSource(stream, node);
}
