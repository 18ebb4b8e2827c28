/** What a power cut can leave of a file that was written recently. `fraction` of it stays intact. */
export const FILE_DAMAGE = {
  truncated: (bytes: Uint8Array, fraction: number) => bytes.slice(0, Math.floor(bytes.length * fraction)),
  zeroed: (bytes: Uint8Array, fraction: number) =>
    new Uint8Array(bytes).fill(0, Math.floor(bytes.length * fraction)),
};
