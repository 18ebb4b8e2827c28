import { createClaim, createNotesResponse } from '../../support/notesReplies';
import { siteVisit, startAnalyzer } from './analyzerHarness';

it('sends the model a gap in place of a doubtful segment', async () => {
  const segments = siteVisit.segments.map((segment) => ({
    ...segment,
    ...(segment.text.includes('dripping') && { isDoubtful: true as const }),
  }));
  const extraction = { decisions: [createClaim(4, 'go on, do the lot', 'The roof will be replaced.')] };
  const { analyzer, requests } = await startAnalyzer((request) =>
    createNotesResponse(request, { extraction }),
  );
  const result = await analyzer.analyzeTranscript({ ...siteVisit, segments });
  const bodies = requests.map(({ body }) => body);
  expect(JSON.stringify(bodies)).toContain('[unclear]');
  expect(JSON.stringify([bodies, result])).not.toContain('dripping');
});
