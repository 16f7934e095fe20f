export const OUTGROWN = new Error('The work has outgrown its room');

/**
 * Ends a handle's work when `signal` aborts, or with OUTGROWN once it has read `bytes`.
 * They are counted as they arrive, since one value may be larger than the server's memory.
 * Work that `isHopeless()` by the time it gets a connection is spared the try.
 */
export class Watch {
  constructor({ signal, bytes = Infinity, isHopeless, onCommit }) {
    this.signal = signal;
    this.room = bytes;
    this.isHopeless = isHopeless;
    this.onCommit = onCommit;
  }

  /** Calls `cut(reason)` if the work must end while it has `client`. Returns how to let go. */
  over({ connection: { stream } }, cut) {
    const { signal } = this;
    const stop = () => cut(signal.reason);
    const count = ({ length }) => {
      this.room -= length;
      if (this.room < 0) cut(OUTGROWN);
    };
    signal?.throwIfAborted();
    if (this.room < Infinity && this.isHopeless?.()) throw OUTGROWN;
    signal?.addEventListener('abort', stop);
    stream.on('data', count);
    return () => {
      signal?.removeEventListener('abort', stop);
      stream.off('data', count);
    };
  }

  reserve(bytes) {
    this.room -= bytes;
    if (this.room < 0) throw OUTGROWN;
  }

  stopCounting() {
    this.room = Infinity;
  }

  /** Work that may have been kept must never be started again. */
  committing() {
    this.stopCounting();
    this.onCommit?.();
  }
}
