// Hermes has no `Buffer`. A library that finds one assumes Node, and with it a `TextDecoder` that reads UTF-16.
delete globalThis.Buffer;
