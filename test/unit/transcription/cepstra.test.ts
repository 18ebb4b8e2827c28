import { SAMPLE_RATE } from '../../../functions/src/engines/transcription/audio/samples';
import { CEPSTRUM_SIZE, extractCepstra } from '../../../functions/src/engines/transcription/speakers/cepstra';

/** The first cepstral frame of a harmonic series that passes through the resonances of a uniform tube. */
function getVowelCepstrum(pitchHertz, firstFormantHertz) {
  const samples = new Float32Array(SAMPLE_RATE / 10);
  for (let hertz = pitchHertz; hertz < SAMPLE_RATE / 2; hertz += pitchHertz) {
    const amplitude = (2 - Math.cos((Math.PI * hertz) / firstFormantHertz)) / hertz;
    samples.forEach(
      (_, index) => (samples[index] += amplitude * Math.sin((2 * Math.PI * hertz * index) / SAMPLE_RATE)),
    );
  }
  return [...extractCepstra(samples).cepstra.subarray(0, CEPSTRUM_SIZE)];
}

const getDistance = (left, right) => Math.hypot(...left.map((value, order) => value - right[order]));

describe('extractCepstra', () => {
  it('changes less with the pitch of a high voice than with its vocal tract', () => {
    const cepstrum = getVowelCepstrum(200, 580);
    expect(getDistance(cepstrum, getVowelCepstrum(260, 580))).toBeLessThan(
      getDistance(cepstrum, getVowelCepstrum(200, 500)),
    );
  });

  it.each([0, 100, SAMPLE_RATE])('returns no frames for %i silent samples', (sampleCount) => {
    expect(extractCepstra(new Float32Array(sampleCount)).cepstra).toHaveLength(0);
  });
});
