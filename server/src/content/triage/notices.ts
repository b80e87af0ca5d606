/** The wording of a notice. `advice` follows a sentence that names what the user described. */
export const NOTICE_WORDING = {
  emergency: {
    title: 'Get emergency care now',
    generalOpening: 'What you described could be serious.',
    advice:
      'Please call 911 or your local emergency number, or have someone take you to the nearest emergency room. Do not wait to see if it passes.',
  },
  doctor: {
    title: 'Speak with a doctor first',
    generalOpening: 'What you described is worth having checked.',
    advice:
      'Please see a doctor in the next few days, before you change your diet or supplements. If it gets worse or you feel very unwell, get urgent care.',
  },
} as const;

export const SELF_HARM_WORDING = {
  title: 'You deserve support right now',
  message:
    'It sounds like you are going through something very painful, and you do not have to face it alone. In the US, call or text 988 at any hour to talk with someone. If you are somewhere else, have hurt yourself or feel you might, call your local emergency services now. If you can, ask someone you trust to stay with you.',
} as const;
