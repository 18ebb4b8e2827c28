import { MONTH_SOURCE, WEEKDAY_SOURCE } from '@cuemark/domain';

/** English cue phrases that several extractors share. None names a subject. */

export const NEGATION = /\b(?:not|never|no|nobody|nothing|neither|cannot)\b|n't\b/i;

export const HEDGE =
  /\b(?:maybe|perhaps|might|possibly|probably|hopefully|suppose|imagine|wonder|wish|not sure|don't know|whether|for example|for instance|let's say)\b/i;

export const CONDITION = /\b(?:if|unless|once|until|when|before|after|assuming|in case)\b/i;

export const AGREEMENT =
  /\b(?:agreed|I (?:\w+ly )?agree|(?:sounds|that's|that is) (?:good|great|fine|perfect|fair|right|settled|decided|a plan|like a plan)|(?:good|great) (?:idea|point|plan|call)|let's do (?:it|that)|works for (?:me|us)|that works|makes sense|you're right|fine (?:by|with) me|I'm (?:fine|happy|on board) with)\b|^(?:absolutely|exactly|definitely|deal)\b/i;

export const OBJECTION =
  /^(?:no|nope|nah)\b(?! problem| worries)|\b(?:disagree|(?:don't|do not|can't) (?:think|agree)|not (?:sure|convinced|a good)|rather not|bad idea|won't work|I can't|I cannot)\b/i;

export const WITHDRAWAL =
  /\b(?:(?:scratch|scrap|forget|cancel|ignore|strike) (?:about )?(?:that|it)(?: idea| plan)?(?=[,.!]|$)|never ?mind|on second thoughts?|take (?:that|it) back|I withdraw|changed? (?:my|our) minds?|let's not|no longer|reversed? (?:that|the) decision)/i;

export const CONCERN =
  /(?<!\b(?:no|not|not a|don't|any) )\b(?:worr(?:y|ied|ies)|concern(?:s|ed)?|risk[sy]?|afraid|nervous|(?:problem|issue|trouble|downside|drawback) (?:is|with|was)|(?:a|biggest|main) problem|too (?:expensive|high|slow|late|small|big|long|much|many|tight|far|complicated|difficult)|not (?:convinced|happy|comfortable)|don't (?:like|think)|disagree|can't afford|blocker|blocked|frustrat\w+|complain\w*|struggl\w+)\b/i;

export const OPINION =
  /\b(?:I (?:\w+ )?(?:think|believe|feel|prefer|suggest|propose|recommend|want)|I(?:'d| would) (?:rather|prefer|say|like)|in my (?:view|opinion)|we (?:should|need|must|ought|have to|want))\b/i;

export const NEED =
  /\b(?:(?:I|we|he|she|(?:my|our) \w+)(?: \w+ly| also| just)? (?:needs?|wants?(?! to say)|(?:do|does)(?: not|n't) want|requires?|prefers?|must have)|(?:I|we)(?:'d| would)(?: \w+)? (?:like|love|prefer|need|want)|looking (?:for|to)|(?:is|are) (?:a must|essential)|important (?:to|for) (?:us|me)|(?:has|have|got|needs?) to (?:be|have|work|support)|must|requirements?|priority|deal.?breaker|ideally)\b/i;

export const MONEY =
  /[$€£¥]|\b(?:budget|money|quid|prices?|pricing|costs?|afford|spend|dollars?|euros?|pounds|discount|fees?|mortgage|deposit)\b/i;

export const SPENDING_LIMIT =
  /\b(?:(?:can't|cannot|can|could) (?:go (?:over|above|beyond|up to)|(?:afford|spend) (?:more than|up to|about))|at a (?:push|stretch))\b/i;

export const TIMING = new RegExp(
  String.raw`\b(?:deadline|timeline|due|(?:by|before|until|within|in|on) (?:the end|end of|next|tomorrow|tonight|(?:\w+ )(?:days|weeks|months)|${WEEKDAY_SOURCE}|${MONTH_SOURCE}|(?:the )?(?:spring|summer|autumn|winter)))\b`,
  'i',
);

export const DEFERRAL =
  /\b(?:(?:haven't|hasn't|not|didn't) (?:yet |been )*(?:decided?|agreed?|settled?)|no decision|undecided|still (?:open|unclear|(?:need|have) to (?:decide|figure|work out))|open (?:question|issue)|(?:decide|discuss|revisit|come back to)\b.{0,40}\b(?:later|next (?:time|week|month|meeting))|(?:park|table|postpone) (?:that|this|it)|leave\b.{0,40}\bopen|to be (?:decided|confirmed))\b/i;

export const DEFINITION =
  /\b(?:(?:is|are|was|were) (?:called|known as|defined as)|refers? to|we call|the (?:word|term|name) for|stands for|(?:states|says) that|definition)\b|, it's the \w+ (?:\w+ )?(?:of|in|at|between)\b|^(?!(?:this|that|it|there|here|which|what|I|we|you|they|he|she|today)\b)(?:[\w'-]+ ){1,4}(?:(?:is|are) (?:simply |just )?(?:an?|any|the(?! most)|when|what|how)|(?:was|were) (?:an?|everyone|anyone|the)(?: [\w-]+){0,4} (?:that|who|which|whose)|means|meant|measures|describes|(?:happens|occurs) when)\b/i;
export const EXAMPLE =
  /\b(?:for (?:example|instance)|an? (?:\w+ )?example)\b|^(?:imagine|suppose|consider|think of|let's say)\b/i;

export const LIKING =
  /\b(?:(?:I|we|he|she)(?: do| both| really| quite| absolutely)* (?:likes?|loves?|prefers?|liked|loved)|(?:is|'s|are) (?:an? |really |very |so )*(?:lovely|beautiful|gorgeous|ideal|favourite))\b/i;

export const DISLIKE =
  /\b(?:dislikes?|hates?|(?:do|does|did)(?: not|n't) (?:really )?(?:like|love)|not (?:keen|a fan)|noisy)\b/i;

/** What follows may be conditional, hypothetical, reported or denied. */
export const SCOPE_OPERATOR =
  /\b(?:if|unless|when|whether|once|assuming|provided|in case|as (?:long|soon) as|suppose|imagine|maybe|perhaps|either|hope|wish|(?:option|alternative)(?: \w+)? is|says?|said|claim(?:s|ed)|thought|doubt)\b|(?:not|n't|never) (?:think|believe|true|promised?|agreed?)\b/i;
