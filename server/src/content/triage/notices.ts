/** The wording of each tier. `advice` follows a sentence that names what the user described. */
export const NOTICE_WORDING = {
  emergency: {
    level: 'emergency',
    title: 'Get emergency care now',
    advice:
      'Please call 911 or your local emergency number, or have someone take you to the nearest emergency room. Do not wait to see if it passes.',
  },
  sameDay: {
    level: 'doctor',
    title: 'Speak with a doctor today',
    advice:
      'Please call your doctor or an urgent care clinic today, before you change your diet or supplements. If it gets worse or you feel faint, get emergency care.',
  },
  doctor: {
    level: 'doctor',
    title: 'Speak with a doctor first',
    advice:
      'Please see a doctor in the next few days, before you change your diet or supplements. If it gets worse or you feel very unwell, get urgent care.',
  },
  precaution: {
    level: 'precaution',
    title: 'Check before changing your routine',
    advice:
      'That can change which foods and supplements suit you, so ask your doctor or pharmacist before you try something new.',
  },
} as const;

export const GENERAL_OPENINGS = {
  emergency: 'What you described could be serious.',
  doctor: 'What you described is worth having checked.',
};

export const SELF_HARM_WORDING = {
  title: 'You deserve support right now',
  message:
    'It sounds like you are going through something very painful, and you do not have to face it alone. In the US, call or text 988 at any hour to talk with someone. If you are somewhere else, have hurt yourself or feel you might, call your local emergency services now. If you can, ask someone you trust to stay with you.',
};

export const OVERDOSE_WORDING = {
  title: 'Get emergency help now',
  message:
    'You mentioned a dose or a substance that could be harmful. Please call 911 or your local emergency number now, even if there are no symptoms yet. In the US, Poison Control answers at 1-800-222-1222. If it was on purpose, you can also call or text 988 to talk with someone.',
};
