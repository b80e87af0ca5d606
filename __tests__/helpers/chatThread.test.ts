import { buildChatRows, mergeMessages } from '../../src/helpers/chatThread';
import { buildExchange, buildChatPage } from '../support/chatBuilders';

it.each([
  ['adjacent pages', [1, 2], [3], [1, 2, 3]],
  ['overlapping pages', [1, 2], [2, 3], [1, 2, 3]],
  ['pages with a gap', [1, 2], [4, 5], [4, 5]],
  ['an empty older page', [], [4], [4]],
  ['an empty newer page', [1], [], [1]],
])('merges %s', (_description, older, newer, expected) => {
  expect(
    mergeMessages(buildChatPage(...older), buildChatPage(...newer)),
  ).toEqual(buildChatPage(...expected));
});

it.each([
  ['before', []],
  ['after', buildExchange(1, {}, [])],
])(
  'shows a pending message once %s the server stores it',
  (_order, messages) => {
    const rows = buildChatRows(messages, {
      id: 'message-1',
      text: 'Question 1',
      status: 'pending',
    });

    expect(rows).toMatchObject([{ text: 'Question 1' }, { isTyping: true }]);
  },
);
