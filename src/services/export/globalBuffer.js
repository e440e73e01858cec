import { Buffer } from 'buffer';

// jszip accepts a stream as input only if a global Buffer exists when jszip loads. Hermes has none.
globalThis.Buffer ??= Buffer;
