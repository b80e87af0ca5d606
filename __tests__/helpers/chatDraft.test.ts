import {
  markAnswered,
  markFailed,
  markPending,
} from '../../src/helpers/chatDraft';

const REQUEST = { id: 'message', text: 'Hi' };

function buildChatDraft(text, status) {
  return { text, outgoing: { ...REQUEST, status } };
}

it.each([
  [' Hi \n', ''],
  ['Hi\nOne more thing', 'One more thing'],
  ['Hiccups too', 'Hiccups too'],
])('changes the input from %j to %j when "Hi" is sent', (text, expected) => {
  expect(markPending({ text, outgoing: null }, REQUEST).text).toBe(expected);
});

it.each([
  ['', 'pending', 'Hi'],
  ['Typed meanwhile', 'pending', 'Hi\nTyped meanwhile'],
  ['Hi', 'failed', 'Hi'],
])(
  'changes the input %j of a %s message to %j on failure',
  (text, status, expected) => {
    expect(markFailed(buildChatDraft(text, status)).text).toBe(expected);
  },
);

it.each([
  ['Hi', 'failed', ''],
  ['Hi, edited', 'failed', 'Hi, edited'],
  ['Hi', 'pending', 'Hi'],
])(
  'changes the input %j of a %s message to %j on a reply',
  (text, status, expected) => {
    expect(markAnswered(buildChatDraft(text, status))).toEqual({
      text: expected,
      outgoing: null,
    });
  },
);
