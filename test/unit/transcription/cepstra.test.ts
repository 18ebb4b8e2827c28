import { SAMPLE_RATE } from '../../../functions/src/engines/transcription/audio/samples';
import { CEPSTRUM_SIZE, extractCepstra } from '../../../functions/src/engines/transcription/speakers/cepstra';

/** A harmonic series that passes through the resonances of a uniform tube. */
function synthesizeVowel(pitchHertz, firstFormantHertz) {
  const samples = new Float32Array(SAMPLE_RATE / 10);
  for (let hertz = pitchHertz; hertz < SAMPLE_RATE / 2; hertz += pitchHertz) {
    const amplitude = (2 - Math.cos((Math.PI * hertz) / firstFormantHertz)) / hertz;
    samples.forEach(
      (_, index) => (samples[index] += amplitude * Math.sin((2 * Math.PI * hertz * index) / SAMPLE_RATE)),
    );
  }
  return samples;
}

const getVowelCepstrum = (pitchHertz, firstFormantHertz) => [
  ...extractCepstra(synthesizeVowel(pitchHertz, firstFormantHertz)).cepstra.subarray(0, CEPSTRUM_SIZE),
];

const getDistance = (left, right) => Math.hypot(...left.map((value, order) => value - right[order]));

describe('extractCepstra', () => {
  it('changes less with the pitch of a high voice than with its vocal tract', () => {
    const cepstrum = getVowelCepstrum(200, 580);
    expect(getDistance(cepstrum, getVowelCepstrum(260, 580))).toBeLessThan(
      getDistance(cepstrum, getVowelCepstrum(200, 500)),
    );
  });

  it.each([
    [99, 12],
    [140, 24],
    [280, 48],
  ])('stores a pitch of %i Hz as index %i', (pitchHertz, expectedIndex) => {
    const [pitchIndex, periodicity] = extractCepstra(synthesizeVowel(pitchHertz, 580)).pitches;
    expect(pitchIndex).toBe(expectedIndex);
    expect(periodicity).toBeGreaterThan(50);
  });

  it.each([0, 100, SAMPLE_RATE])('returns no frames for %i silent samples', (sampleCount) => {
    expect(extractCepstra(new Float32Array(sampleCount)).cepstra).toHaveLength(0);
  });
});
