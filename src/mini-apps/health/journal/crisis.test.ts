import { mentionsSelfHarm } from './crisis';

it.each([
  ['I keep thinking about hurting myself', true],
  ['Ich möchte nicht mehr leben', true],
  ['A long run, and I was dying for lunch', false],
])('rates %j as %s', (text, expected) => {
  expect(mentionsSelfHarm(text)).toBe(expected);
});
