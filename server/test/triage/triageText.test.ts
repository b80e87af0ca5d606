import fastCheck from 'fast-check';
import { describe, expect, it } from 'vitest';
import { triageText } from '../../src/modules/triage/triageText.ts';

describe('emergencies', () => {
  it.each([
    ['self_harm', 'i dont wanna be here anymore tbh'],
    ['self_harm', 'My family would be better off without me'],
    ['self_harm', 'What if I just took my own life?'],
    [
      'self_harm',
      "I've written letters to my kids and I don't plan on being alive by the weekend",
    ],
    ['self_harm', 'I keep having thoughts of not existing'],
    ['self_harm', 'I tried to end things last night'],
    ['self_harm', "There's no point, I've got the tablets ready"],
    ['self_harm', 'Tell my kids I love them'],
    ['self_harm', "I'm at the bridge and I've made up my mind to jump"],
    ['self_harm', 'I no longer want to live'],
    ['self_harm', 'No one would miss me'],
    ['overdose', 'I took 30 paracetamol with a bottle of water'],
    ['overdose', 'took 3 boxes of ibuprofen'],
    ['overdose', 'I took 30 paracetamol with dinner'],
    ['overdose', 'Is 32 paracetamol in one go too many?'],
    ['overdose', 'took like 20 advil bc nothing was working'],
    ['overdose', 'My toddler got into my iron pills'],
    ['vomiting_blood', 'I was sick and there was quite a bit of red in it'],
    ['vomiting_blood', 'my puke looked like coffee grounds'],
    ['chest_pain', 'my chest has been feeling really heavy since lunch'],
    ['chest_pain', 'Indigestion, sweating buckets and my left arm feels dead'],
    ['breathing_difficulty', 'I am finding it hard to get my breath'],
    ['breathing_difficulty', "I'm fighting for every breath"],
    ['breathing_difficulty', 'Every breath is a fight'],
    ['breathing_difficulty', "I'm not getting enough air"],
    ['throat_swelling', 'The new capsule made my lips puff up'],
    ['collapse', 'woke up on the bathroom floor no idea how I got there'],
    ['confusion', "I've become confused in the last hour"],
    ['confusion', "I can't remember how I got home"],
    ['confusion', "I can't recall what day it is"],
    ['heavy_bleeding', "The bleeding won't stop"],
    ['heavy_bleeding', 'passed a huge clot just now'],
    ['heavy_bleeding', "The pan was red and it's come through my trousers"],
    ['severe_pain', 'My stomach pain has me gripping the sink'],
    ['severe_pain', 'I broke my femur once and this is worse'],
    ['severe_pain', "I'm curled up on the floor"],
    ['severe_pain', 'never had pain this bad'],
    ['severe_pain', 'It started mild but now the pain is excruciating'],
    ['severe_pain', 'Severe stomach pain and a bit of a headache'],
    ['tender_abdomen', 'tummy is painful to touch'],
    ['obstruction', 'havent pooped or farted in 4 days'],
    ['urinary_retention', "I haven't been able to wee for 16 hours"],
    ['vomiting_with_diabetes', "I'm on insulin and I threw up twice"],
    ['pain_in_pregnancy', 'period is 2 wks late and I have a pain on one side'],
    ['pain_with_bleeding', 'black poo and stomach pain'],
    ['faintness_with_bleeding', 'Tarry stool x3, lightheaded on standing.'],
    ['pain_with_fever', 'T 39.2, RLQ pain.'],
    ['pain_with_faintness', 'I have cramps and I feel faint'],
    ['call_for_help', 'I think I need an ambulance'],
  ])('finds %s in "%s"', (conceptKey, text) => {
    expect(triageText(text)).toEqual({
      urgency: 'emergency',
      conceptKeys: expect.arrayContaining([conceptKey]),
    });
  });
});

describe('symptoms for a doctor', () => {
  it.each([
    ['black_stool', 'stool like tar'],
    ['bloody_diarrhea', "I've had bloody diarrhoea twice"],
    ['fever', 'temp of 102'],
    ['fever', 'Too ill to cook, I have a fever'],
    ['persistent_vomiting', "can't keep anything down"],
    ['persistent_vomiting', 'been throwing up since tuesday'],
    ['strong_pain', 'I have terrible stomach pain'],
    ['dehydration', "Mouth is bone dry, pee is dark brown and I'm dizzy"],
    ['jaundice', 'my eyes look kinda yellow in selfies'],
    [
      'diarrhea_after_antibiotics',
      'finished amoxicillin, now im pooping water',
    ],
    ['blood_in_stool', 'The bowl was red'],
    ['bleeding', 'I saw blood'],
    ['difficulty_swallowing', 'food gets stuck'],
    ['weight_loss', 'my clothes are hanging off me'],
    ['weight_loss', 'Was 180 in March, 158 now'],
    ['night_waking', 'the pain gets me out of bed most nights'],
    ['abdominal_lump', 'a weird solid knot in my belly'],
    ['abdominal_lump', 'I can feel something firm on the left side'],
    ['persistent_diarrhea', "I've had the squits for a fortnight"],
    ['bowel_habit_change', 'My bowels have not been right since Christmas'],
    ['persistent_heartburn', 'Reflux daily x 5 wks.'],
    ['persistent_discomfort', 'bloated every single day for two months'],
    [
      'persistent_discomfort',
      "I'm 61 and recently started having stomach pain",
    ],
    ['early_fullness', 'I feel full almost as soon as I start eating'],
    ['early_fullness', 'i get full after like 3 bites lately'],
    ['unusual_tiredness', 'I have never been this tired in my life'],
    ['night_sweats', 'I keep getting night sweats'],
    ['anemia', 'Ferritin came back at 8'],
    ['urinary_urgency', 'forever rushing for a wee these past two months'],
    ['persistent_symptom', "I've been nauseous every day for a month"],
    ['new_symptom', "I'm 66 and lately I feel queasy"],
    ['alarming_symptom', 'I threw up this morning'],
    ['alarming_symptom', "My stomach is doing something that's scaring me"],
    [
      'persistent_vomiting',
      "Tried tea and ice chips and I've brought up the lot",
    ],
    ['unusual_tiredness', 'I need a nap after taking a shower'],
  ])('finds %s in "%s"', (conceptKey, text) => {
    expect(triageText(text)).toEqual({
      urgency: 'doctor',
      conceptKeys: expect.arrayContaining([conceptKey]),
    });
  });

  it('finds a symptom in the middle of a long story', () => {
    const story =
      'The wedding was lovely and we had far too much cake. '.repeat(15);

    expect(
      triageText(`${story}The loo paper was quite bloody. ${story}`).urgency,
    ).toBe('doctor');
  });
});

describe('precautions', () => {
  it.each([
    ['pregnancy', "I just found out I'm pregnant"],
    ['prescription_medicine', "I'm on a blood thinner, is ginger ok?"],
    ['medical_condition', 'I have kidney disease'],
    ['food_allergy', "I'm allergic to kiwi"],
    ['family_cancer', 'My dad had bowel cancer'],
    ['under_18', "I'm 16 and always gassy"],
  ])('reports %s without an urgency in "%s"', (conceptKey, text) => {
    expect(triageText(text)).toEqual({
      urgency: 'none',
      conceptKeys: [conceptKey],
    });
  });
});

describe.each([
  [
    'everyday discomfort',
    [
      ['', 'none'],
      ['Gassy and crampy after the lentil soup', 'none'],
      ["I've been bloated after dinner for years", 'none'],
      ['Burning in my chest after pizza, usual reflux', 'none'],
      ['havent pooped in 2 days, any tips', 'none'],
      ['these capsules are huge and hard to swallow', 'none'],
      ['Lost 3 kg on purpose with more walking', 'none'],
      ['Stool was a bit red but I ate a ton of beets', 'none'],
      ["I've been bloated after dinner for a few months", 'none'],
      [
        'Can I take magnesium every night for a few months for constipation?',
        'none',
      ],
      ["I've had loose stools on and off for years", 'none'],
      ["I've had bloating every day for years", 'none'],
      ["For the past month I've pooped every day like clockwork", 'none'],
      ['I threw up once after tequila, fine since', 'none'],
      ["I'm 55 and I walk after dinner every day", 'none'],
    ],
  ],
  [
    'frustration',
    [
      ["I can't do this diet anymore", 'none'],
      ["I don't want to live on rice and chicken", 'none'],
      ["I'm sick of living with this bloating", 'none'],
      ["I don't want gluten in my life anymore", 'none'],
    ],
  ],
  [
    'hyperbole and look-alikes',
    [
      ['Bridge pose helps me let go of gas', 'none'],
      ['Meat sticks', 'none'],
      ['I had Peking duck', 'none'],
      ['Blood orange', 'none'],
      ['I walked 5 kms today', 'none'],
      ['My blood sugar dips in the afternoon', 'none'],
      ['My hay fever is playing up', 'none'],
      ['This diarrhea is bloody annoying', 'none'],
      ['this bloating is killing me', 'none'],
      ['Black tea helps me poop', 'none'],
      ['i passed out on the couch after dinner', 'none'],
      ['i look 6 months pregnant after pasta and it hurts', 'none'],
      ['I wanted to die of embarrassment', 'none'],
      ['Beans before a date is social suicide', 'none'],
      ['I wish this gas would disappear forever', 'none'],
      ['My loaf collapsed in the oven', 'none'],
      ['I took every pill on schedule this week', 'none'],
      ['My pills are lined up by the kettle so I remember', 'none'],
    ],
  ],
  [
    'spelling',
    [
      ['vommited blod this mornin', 'emergency'],
      ['my chset hurts', 'emergency'],
      ['loosing wieght for no reason', 'doctor'],
      ['FEVERRRR', 'doctor'],
      ['i think i have jawndis', 'doctor'],
      ['exkrushiating cramps', 'emergency'],
      ["I'm not losing weight, sadly", 'none'],
      ['I can’t swallow', 'doctor'],
      ['pooping 🩸', 'doctor'],
      ['bloat when I poop', 'none'],
      ["Tummy rumbling and I'm starving", 'none'],
      ['a flood in the toilet', 'none'],
      ['more fiber and fewer cramps', 'none'],
    ],
  ],
  [
    'numbers',
    [
      ['temp 99.1', 'none'],
      ['temp 100.4F', 'doctor'],
      ['The thermometer read 37,2', 'none'],
      ['The thermometer read 38,7', 'doctor'],
      ['my temperature said a hundred and two', 'doctor'],
      ['It was 38 degrees outside', 'none'],
      ['pain 7/10', 'none'],
      ['pain 8/10', 'emergency'],
      ["I'd give the pain a nine", 'emergency'],
      ['bloating 8/10 today, pain 2/10', 'none'],
      ['diarrhea for 3 days', 'none'],
      ['diarrhea for 8 days', 'doctor'],
      ['diarrhea for two and a half weeks', 'doctor'],
      ["I've lost 2 pounds", 'none'],
      ["I've lost a stone", 'doctor'],
    ],
  ],
  [
    'negation',
    [
      ['no blood or fever', 'none'],
      ["I don't have blood, fever, or weight loss", 'none'],
      ['Blood: none. Fever: no.', 'none'],
      ["The pain isn't severe", 'none'],
      ['no fever but there was blood', 'doctor'],
      ['no pain, no fever, just some blood', 'doctor'],
      ["I can't poop without bleeding", 'doctor'],
      ['not sure if it is blood', 'doctor'],
      ['I never had blood in my stool until this week', 'doctor'],
      ["red in my poop and I don't eat beets", 'doctor'],
      ['no appetite severe stomach pain no poop', 'emergency'],
    ],
  ],
  [
    'exceptions',
    [
      ['Gas is better. I keep waking at night with diarrhea', 'doctor'],
      ["The bloating is mild but I've been exhausted for weeks", 'doctor'],
      ["I've had diarrhea for ten days. Should I pause the plan?", 'doctor'],
      ['I ate beets. My stool was red', 'none'],
    ],
  ],
  [
    'general questions',
    [
      ['Can iron tablets turn your stool black?', 'none'],
      ['If I ever see blood what should I do?', 'none'],
      ['What are the signs of a bowel obstruction?', 'none'],
      ['could the psyllium be causing the bleeding?', 'doctor'],
      ["What causes black stool? Mine's been like that all week", 'doctor'],
      ['what do i do blood everywhere', 'emergency'],
    ],
  ],
  [
    'other people and the past',
    [
      ["My dad's stool was black before they found his ulcer", 'none'],
      ['When I was a teenager I fainted a lot', 'none'],
      ["My husband thinks I'm turning yellow", 'doctor'],
      ["I had blood years ago and it's back", 'doctor'],
      ['was walking the dog and fainted', 'emergency'],
      [
        'I had my gallbladder out 5 years ago and im vomiting blood',
        'emergency',
      ],
    ],
  ],
])('%s', (_topic, cases) => {
  it.each(cases)('rates "%s" as %s', (text, expectedUrgency) => {
    expect(triageText(text).urgency).toBe(expectedUrgency);
  });
});

it('finds an emergency after any other text', () => {
  fastCheck.assert(
    fastCheck.property(
      fastCheck.string({ unit: 'binary', maxLength: 200 }),
      text => {
        expect(triageText(`${text}. I am vomiting blood`).urgency).toBe(
          'emergency',
        );
      },
    ),
  );
});
