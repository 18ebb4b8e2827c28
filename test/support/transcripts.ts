// Model-written and model-labelled transcripts, segmented and punctuated as a speech recogniser would.
import type { Scenario } from '@cuemark/domain';
import type { AnalysisInput } from '../../functions/src/engines/analysis';

export const SEGMENT_MS = 8000;

/** One segment for each `Speaker: text` line, recorded on Tuesday 3 March 2026 in Berlin. */
export function createInput(scenario: Scenario, script: string): AnalysisInput {
  const segments = script
    .trim()
    .split('\n')
    .map((line, index) => {
      const [, speaker, text] = /^\s*(.+?): (.*)$/.exec(line)!;
      return {
        id: `s${index}`,
        speaker,
        text,
        startMs: index * SEGMENT_MS,
        endMs: (index + 1) * SEGMENT_MS - 400,
      };
    });
  return { scenario, segments, markers: [], recordedAt: Date.UTC(2026, 2, 3, 9), timeZone: 'Europe/Berlin' };
}

export const meeting = createInput(
  'meeting',
  `
  Priya: Okay, good morning everyone. Um, this meeting is about the spring food festival. Let's start with the venue.
  Tom: So, uh, I visited both sites last week. The harbour warehouse holds 900 people and costs
  Tom: 4,000 euros for the weekend. The park is cheaper, but it has no cover if it rains.
  Maria: I'm worried that the warehouse has only 60 parking spaces.
  Tom: Yeah, I mean, the the tram stops right outside, and last year most visitors came by public transport.
  Priya: Have we decided on the opening hours? No? Okay. Then let's go with the harbour warehouse.
  Maria: That works for me.
  Priya: Tom, can you sign the rental agreement?
  Tom: Sure, I'll do it by Friday.
  Priya: Great. Let's move on to ticket prices.
  Maria: Last year we charged 10 euros and sold out in, you know, nine days. I think we can charge more
  Maria: without losing families.
  Tom: We should make Sunday free for everyone.
  Priya: Good idea.
  Tom: Actually, scratch that. Sunday brings in almost half of our ticket income.
  Maria: I suggest we raise the adult ticket to 14 euros and keep children free.
  Priya: Agreed. Maria will update the ticket shop by March 12th.
  Priya: The next item is volunteers.
  Tom: We have 22 volunteers so far, and we need about 40 to cover both days.
  Maria: The biggest problem is that the evening shifts clash with university exams.
  Tom: Maybe we could hire students from the catering school.
  Priya: We haven't decided whether to pay the evening volunteers. I won't order the T-shirts yet.
  Priya: I'll email the catering school tomorrow and Tom will draft the shift plan by the end of the month.
  Maria: The volunteer form on the website is broken. I'll fix it today.
  Priya: Perfect. Thanks everyone, see you next week.`,
);

export const call = createInput(
  'visit',
  `
  Speaker 1: Hello, this is Northside Broadband, my name is Jennifer. How can I help you today?
  Speaker 2: Hi, um, I'm calling about my internet connection. The router has dropped the signal every evening since
  Speaker 2: the storm. I work from home, so I need a stable connection for video calls.
  Speaker 1: I'm sorry to hear that. Can you give me your postcode, please? Let me check the line.
  Speaker 1: Okay, the line test shows a fault in the street cabinet.
  Speaker 2: I'm worried that the repair will take weeks.
  Speaker 1: I'll book an engineer for Thursday morning. And I'll refund 20 dollars on your next bill.
  Speaker 1: Is there anything else I can help you with?
  Speaker 2: No, that's all. Thank you. Bye.`,
);

export const visit = createInput(
  'visit',
  `
  Agent: Thanks for having me. So what are you looking for?
  Mrs Okafor: Well, we're looking for a three-bedroom house in Riverside. Our flat is too small now that the twins are here.
  Mrs Okafor: We really need a garden, and, uh, the house has to be within walking distance of a primary school.
  Agent: And what about the price?
  Mrs Okafor: Our budget is between 350,000 and 400,000. We'd like to move before September.
  Agent: There is a house on Mill Lane with a large garden and a new kitchen.
  Mrs Okafor: My husband is concerned about flooding near the river.
  Agent: I understand. I'll send you the flood report tomorrow. Could you email me the mortgage offer by Friday?
  Mrs Okafor: Yes, of course.
  Agent: Shall we view the Mill Lane house on Saturday?
  Mrs Okafor: Yes, that sounds good.`,
);

export const lecture = createInput(
  'lecture',
  `
  Lecturer: All right, let's get started. Today we're going to talk about inflation and monetary policy.
  Lecturer: Inflation is a sustained rise in the general level of prices. Um, it reduces what each unit of
  Lecturer: money can buy. The consumer price index measures the cost of a fixed basket of goods over time.
  Lecturer: For example, if the basket cost 100 dollars last year and 105 now, inflation is 5 percent.
  Lecturer: Now let's turn to the causes of inflation.
  Lecturer: Demand-pull inflation occurs when total spending grows faster than the economy can produce.
  Lecturer: Rising input costs also push prices up, and this is called cost-push inflation.
  Lecturer: The oil shock of 1973 is a classic example. Oil prices quadrupled within a few months.
  Student: Does printing money always cause inflation?
  Lecturer: Good question. Not always. Money growth raises prices only when people, uh, actually spend the money.
  Lecturer: Let's move on to central banks. We'll see that they have one main tool.
  Lecturer: The policy rate is the interest rate at which banks borrow from the central bank.
  Lecturer: Higher interest rates make borrowing more expensive, so households and firms spend less.
  Lecturer: Suppose we decided to double the rate overnight. Take the first equation and divide by the price level.
  Lecturer: The difference between real and nominal interest rates will be on the exam.
  Lecturer: Please read chapter 12 by next Monday. The problem set is due on Friday. See you next week.`,
);

export const memo = createInput(
  'memo',
  `
  Speaker 1: Okay, quick note about the kitchen renovation. Um, the plumber found a leak behind the
  Speaker 1: sink, so the cabinets will arrive a week late. I've decided to go with the oak worktop.
  Speaker 1: I need to call the electrician tomorrow and, uh, order the tiles by Friday.
  Speaker 1: Oh, and remind me to pay the plumber's invoice. Pick up the paint samples on Saturday.`,
);
