export const DOCTOR_NOTICE = {
  level: 'doctor',
  title: 'Speak with a doctor first',
  message: 'You mentioned a fever. Please see a doctor.',
};

/** Builds a user's message followed by one assistant message for each of `replies`. */
export function buildExchange(
  exchangeNumber: number,
  userMessage = {},
  replies: object[] = [{ text: `Reply ${exchangeNumber}` }],
) {
  const message = {
    id: `message-${exchangeNumber}`,
    exchangeNumber,
    role: 'user' as const,
    text: `Question ${exchangeNumber}`,
    foodMentions: [],
    doctorNotice: null,
    createdAt: '2027-01-15T08:00:00Z',
    ...userMessage,
  };
  return [
    message,
    ...replies.map((reply, index) => ({
      ...message,
      id: `${message.id}/${index}`,
      role: 'assistant' as const,
      ...reply,
    })),
  ];
}

export function buildChatPage(...exchangeNumbers: number[]) {
  return exchangeNumbers.flatMap(number => buildExchange(number));
}
