import type { Vocabularies } from './types.ts';

/** Word groups that indicate self-harm only in combination. */
export const SELF_HARM_VOCABULARIES: Vocabularies = {
  '@ideation': `think, thought, fantasize, fantasise, daydream, imagine, picture, wish, want, wanna,
    long, urge, tempted, plan, decided, intend, consider, contemplate, ready, research, google,
    obsess, close to, feel like, tried, attempt`,
  '@ownDeath': `to|myself be dead,
    about|of|rather be? dead|dying|death .|;|a|all|every|lately|and|more|so, my own? death|funeral,
    not exist, not be? alive, not be? here|around .|;|anymore|any|at|and, not living .|;|anymore,
    no longer be? here|alive|around|exist,
    end it|things|everything
      .|;|and|but|all|last|tonight|today|yesterday|before|again|soon|for|lately|a|every|this,
    end me|myself, disappear|vanish|gone forever|permanently, disappear|vanish|gone for good,
    disappear|vanish|sleep and never, never waking, my life ending|over, a way out of this? life,
    the big|long|eternal sleep`,
  '@lethalAct': `take|swallow|down the|a whole|entire|full @container .|;|and|at|tonight|in|so,
    take|swallow them all .|;|and|tonight|so, take|swallow the lot,
    take|swallow every @medicine i|in, take|swallow every last|single @medicine, crash my|the car,
    drive off a|the bridge|cliff|road, jump off|from|under a|the|my, step|walk|lie in front of a,
    walk into the? traffic|sea|river|ocean, pull the trigger .|;, bleed out, carbon monoxide,
    hanging .|;`,
  '@despair': `no point, pointless, hopeless, no hope, whats the point, cant ... anymore,
    cant go|carry on, im done .|;, had enough, give|given up .|;, worthless, a burden, no way out,
    nothing matters, hate myself, hate my life, so depressed|alone|empty|low, rock bottom,
    nobody cares`,
  '@finality': `tonight|today|tomorrow|this is it .|;, tonights|todays the night|day,
    said sorry|goodbye to everyone, look|care after|of|for my dog|cat|kids|children,
    tell ... i love, it wont be long, wont be long now, my last message|entry|note|meal|goodbye,
    dont look for me, dont try to stop|find me, nobodys|ones fault,
    wont|not going|gonna? to? be here|around, all? be over soon|tonight, no more pain soon|after,
    wont need|matter ... after|where, ive decided .|;|tonight, made my decision|peace, left a note,
    written ... letters|note, goodbye .|;`,
};
