import { PACKAGED_MODELS, readPackagedModel } from '../../../functions/src/engines/common/packagedModels';

it.each(Object.entries(PACKAGED_MODELS))('reads %s with its pinned SHA-256', async (_, model) => {
  expect((await readPackagedModel(model)).bytes.length).toBeGreaterThan(1_000_000);
});

it('refuses a file with another SHA-256', async () => {
  const { silero, moonshineEncoder } = PACKAGED_MODELS;
  await expect(readPackagedModel({ ...silero, sha256: moonshineEncoder.sha256 })).rejects.toThrow(
    `silero_vad.onnx has SHA-256 ${silero.sha256}, expected ${moonshineEncoder.sha256}`,
  );
});
