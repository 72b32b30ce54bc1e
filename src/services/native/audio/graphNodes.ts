import type {
  AudioNode as LibraryNode,
  GainNode as LibraryGainNode,
} from 'react-native-audio-api';
import type {AudioNode, GainNode} from '../../audioOutput';
import type {OutputStream} from './outputStream';

/** A node that outlives streams, and has one library node in each. */
interface PersistentNode extends AudioNode {
  getLibraryNode(stream: OutputStream): LibraryNode;
}

/** Gains and the destination are the only nodes with inputs, and both are persistent. */
export function getLibraryNode(
  node: AudioNode,
  stream: OutputStream,
): LibraryNode {
  return (node as PersistentNode).getLibraryNode(stream);
}

function throwNoOutputError(): never {
  throw new Error('The destination node has no output.');
}

export const destinationNode: PersistentNode = {
  getLibraryNode: stream => stream.context.destination,
  connect: throwNoOutputError,
  disconnect: throwNoOutputError,
};

/**
 * Creates a gain with at most one destination. Its library node is created on
 * first use in each stream, at the last value that was set or scheduled.
 */
export function createGainNode(
  getStream: () => OutputStream,
): GainNode & PersistentNode {
  let binding: {stream: OutputStream; node: LibraryGainNode} | null = null;
  let destination: AudioNode | null = null;
  let finalValue = 1;

  function bindToStream(stream: OutputStream): LibraryGainNode {
    if (binding?.stream !== stream) {
      binding = {stream, node: stream.context.createGain()};
      binding.node.gain.value = finalValue;
      if (destination) {
        binding.node.connect(getLibraryNode(destination, stream));
      }
    }
    return binding.node;
  }

  const getParam = () => bindToStream(getStream()).gain;
  const convertTime = (time: number) => getStream().convertToContextTime(time);

  return {
    getLibraryNode: bindToStream,
    connect(node) {
      destination = node;
      binding?.node.connect(getLibraryNode(node, binding.stream));
    },
    disconnect() {
      destination = null;
      binding?.node.disconnect();
    },
    gain: {
      get value() {
        return finalValue;
      },
      set value(value) {
        finalValue = value;
        if (binding) {
          binding.node.gain.value = value;
        }
      },
      setValueAtTime(value, time) {
        getParam().setValueAtTime(value, convertTime(time));
        finalValue = value;
      },
      linearRampToValueAtTime(value, time) {
        getParam().linearRampToValueAtTime(value, convertTime(time));
        finalValue = value;
      },
      cancelAndHoldAtTime(time) {
        getParam().cancelAndHoldAtTime(convertTime(time));
      },
    },
  };
}
