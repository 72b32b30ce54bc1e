import type {ListenerContext} from './listenerContext';

export function startFocusListener(_context: ListenerContext) {}
