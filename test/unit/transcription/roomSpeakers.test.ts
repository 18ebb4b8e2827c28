import {
  createTranscriptionEngine,
  readTranscriptionOptions,
} from '../../../functions/src/engines/transcription';
import { combineFixtures, synthesizeSignal, synthesizeSpeech } from '../../support/speechFixtures';

const SENTENCES = [
  'Good morning everyone, let us review the budget for the new office before the others arrive.',
  'We decided to move the delivery to Friday because the tests are late and the driver is away.',
  'I will send the contract to the customer tomorrow morning, and ask them to sign it this week.',
  'That sounds good, but I am worried about the price of the materials and the cost of storage.',
  'Our supplier promised a lower rate if we order twice as much wood and glass in the summer.',
  'Then please call their manager today, and find out how long they can keep that offer open.',
];
// An impulse response with a decay time of 0.5 s and as much reverberant as direct energy, and then pink noise.
const IMPULSE_RESPONSE = "aevalsrc='if(n,0.072*(2*random(0)-1)*pow(0.001,t/0.5),1)':s=16000";
const ROOM_GRAPH =
  '[0][1]afir=gtype=none:dry=0.25[speech];anoisesrc=r=16000:c=pink:a=0.05:seed=1[noise];[speech][noise]amix=duration=first';

const engine = createTranscriptionEngine(readTranscriptionOptions({ FFMPEG_PATH: process.env.FFMPEG_PATH }));

it.each([[['rms']], [['rms', 'awb']], [['rms', 'slt', 'awb']]])(
  'follows the turns of %j in a noisy room',
  async (voices) => {
    const speech = synthesizeSpeech(
      SENTENCES.map((text, index) => ({ voice: voices[index % voices.length], text })),
    );
    const filePath = combineFixtures([speech, synthesizeSignal(IMPULSE_RESPONSE, 500)], ROOM_GRAPH);
    const listTurns = (speakers) => speakers.filter((speaker, index) => speaker !== speakers[index - 1]);

    const { segments } = await engine.transcribeAudio({ filePath });
    expect(listTurns(segments.map(({ speaker }) => speaker))).toEqual(
      listTurns(SENTENCES.map((_, index) => `Speaker ${(index % voices.length) + 1}`)),
    );
  },
);
