import { createWordSet } from '@cuemark/domain';

/** Words of conversation itself, which name no subject in any field. */
export const CONVERSATION_WORDS = createWordSet(`
  able absolutely actual actually afternoon agenda agree agreed alright ask asked aspect bad basic
  basically best better big bit bye call called calling came certain certainly choice choose chose come
  comes coming conclusion cool couple course day days decide decided decision decisions definitely
  different difficult discuss discussed discussion easier easy end etcetera evening exactly example fact
  far feel final finally find fine finish finished first folks general get gets getting give given go god
  goes going gone good got great guess guy guys half happen happy hello help hey hi hope hour hours idea
  ideas important interesting issue issues item items keep kind kinds know last later lecture like little
  long look looked looking looks lot lots made main make makes making matter mean means meeting meetings
  memo mind minute minutes moment month months morning move moving name need needed needs new next nice
  nope note obviously oh ok okay open opinion part people perfect person point points possibility possible
  possibly present presentation presentations pretty previous probably problem problems put question
  questions quick quickly ready real reason remember right said say saying says second see seem seems seen
  self sense show side slide slides small sorry sort sounds start started stuff suppose supposed sure take
  takes taking talk talked talking tell terms thank thanks thing things think thinking third thought time
  times today told tomorrow tonight topic topics true try trying turn type understand use used uses using
  wait want wanted wants way ways week weeks welcome well went whole work working works wow wrong yeah
  year years yep yes yesterday`);

/** Verbs that name work done outside the conversation, whatever its subject. */
export const TASK_VERBS = createWordSet(`
  apply arrange book bring buy call cancel chase circulate collect compile complete confirm contact
  deliver deploy distribute draft e-mail email file finalise finalize fix follow forward hire install
  interview investigate invite invoice mail message notify order organise organize pay phone post prepare
  print publish reach read refund register renew repair reply reschedule research reserve review revise rewrite
  ring schedule send share sign study submit text transfer update upload verify`);
