export const createWordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

export const FUNCTION_WORDS = createWordSet(`
  a about above across after again against ago all almost along already also although always am among an
  and another any anybody anyone anything anyway are around as at away back be because been before behind
  being below between both but by can cannot could did do does doing done down during each either else
  enough even ever every everybody everyone everything except few for from further had has have having he
  her here hers him his how however i if in inside instead into is it its itself just least less let many
  may maybe me might mine more most much must my myself near neither never no nobody none nor not nothing
  now of off often on once one ones only onto or other others otherwise our ours ourselves out over own
  per perhaps please quite rather really same several shall she should since so some somebody someone
  something sometimes somewhere soon still such than that the their them themselves then there therefore
  these they this those though through to together too towards under unless until up upon us very via was
  we were what whatever when where whereas whether which while who whom whose why will with within without
  would yet you your yours yourself`);
