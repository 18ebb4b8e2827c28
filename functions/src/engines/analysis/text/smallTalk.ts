const SMALL_TALK =
  /\b(?:thanks? (?:you|for)|good (?:morning|afternoon|evening)|how are you|(?:nice|good|great) to (?:meet|see)|my name(?: is|'s)|(?:can|may) I help|anything else|have a (?:great|good|nice)|see you|hear me|my screen|next slide|welcome|get started|that's (?:all|it)|I don't know|let me|sorry|(?:one|a) (?:moment|second)(?=[,.])|(?:my|this) presentation|minutes (?:left|to go)|(?:the|our) agenda|as you can see|(?:draw|write|put)\b.{0,30} on the (?:white|black)?board|call (?:this|the) meeting\b.{0,60} to order|I (?:second|withdraw) the|(?:meeting|session) is (?:closed|adjourned)|(?:stop|break) for lunch|minutes to wrap)\b/i;
const SELF_INTRODUCTION =
  /^(?:(?:Hey )?\p{Lu}\p{Ll}+, )?(?:[Tt]his is|I(?:'m| am)(?: your| the)?|[Ii]t's) \p{Lu}\p{Ll}+\b(?!')/u;
// With a date or another audience, presenting is a task.
const PREVIEW =
  /^I(?:'ll| will|(?:'m| am) going to)(?: now| first| just| briefly)? (?:present|describe|outline|introduce)\b(?!.*\b(?:\w+day|tomorrow|next|by|at the|to the|you to|in [A-Z]\w+)\b)/;
const PROCEDURE =
  /\b(?:(?<!(?:re|be|is|not) )meeting(?! with| room)|presentations?|agenda|make (?:an?|the|some) decisions?|(?:lunch|coffee) break|discussions?|go on with|slides?|(?:the|take|taking|more|few) minutes|(?:out of|enough|more) time|wrap(?:ping)? up|(?:going|want|like) to (?:talk|discuss|present|describe|explain|show|tell|hear|go (?:over|through))|(?:talk(?:ed|ing)?|said|saying|mentioned) (?:about|earlier|before)|(?:I|you|we) (?:just |were |was )?(?:said|saying|mentioned)|(?:go|get|come|move)(?:ing)? (?:back|on) to|let's (?:go to|see|say|start|look))\b/i;
const INTERRUPTION = /^(?:hang on|hold on|bear with me|(?:one|just a) sec(?:ond)?)\b/i;

export function isInterruption(text: string): boolean {
  return INTERRUPTION.test(text);
}

export function isSmallTalk(text: string): boolean {
  return SMALL_TALK.test(text) || SELF_INTRODUCTION.test(text) || PREVIEW.test(text);
}

/** Whether `text` is about the conduct of the conversation rather than its subject. */
export function isProcedural(text: string): boolean {
  return PROCEDURE.test(text);
}
