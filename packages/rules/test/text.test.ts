import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cities } from '../src/cities';
import { readLink } from '../src/link';
import { readPhone } from '../src/phone';
import { foldedWords, foldText, withoutPrefixes } from '../src/text';

const letters = fc.array(fc.constantFrom(...'אבגדהוזחטיכךלמםנןסעפףצץקרשת'), { minLength: 2, maxLength: 9 });
const ornament = fc.constantFrom('', '\u05B8', '\u05BC', '\u0596', '\u200F', '\u200D', '״', '"', '׳');

test('marks, invisible characters and gershayim never change a folded word', () => {
  fc.assert(
    fc.property(letters, fc.infiniteStream(ornament), (word, ornaments) => {
      const ornate = word.map((letter) => letter + ornaments.next().value).join('');
      expect(foldedWords(ornate)).toEqual([foldText(word.join(''))]);
    }),
    { seed: 1 },
  );
});

test('a word is found under its prefixes', () => {
  fc.assert(
    fc.property(letters, fc.constantFrom('ו', 'ה', 'וב', 'כש', 'וכשה', 'שמה'), (word, prefix) => {
      expect(withoutPrefixes(foldText(prefix + word.join('')))).toContain(foldText(word.join('')));
    }),
    { seed: 2 },
  );
});

test('maqaf parts words', () => expect(foldedWords('בֵּית־הַמִּקְדָּשׁ׃')).toEqual(['בית', 'המקדש']));

test.each([
  ['052-345-6789', '+972523456789'],
  ['\u202A+972 (0)52 345 6789\u202C', '+972523456789'],
  ['972523456789', '+972523456789'],
  ['02.623.4567', '+97226234567'],
  ['*1234', '*1234'],
  ['1234*', '*1234'],
  ['1-800-123-456', '1800123456'],
  ['1-900-123-456', null],
  ['+972-1-919-123-456', null],
  ['12', null],
  ['call me', null],
])('the phone number %s reads as %s', (typed, read) => expect(readPhone(typed)).toBe(read));

test.each([
  ['www.Example.co.il', 'https://www.example.co.il'],
  ['\u200FHTTP://example.org/Path?a=1 ', 'http://example.org/Path?a=1'],
  ['javascript:alert(1)', null],
  ['https://bank.example@evil.example', null],
  ['two words.com', null],
])('the link %s reads as %s', (typed, read) => expect(readLink(typed)).toBe(read));

test('there are at least 80 cities, each with its own id', () => {
  expect(new Set(cities.map(({ id }) => id)).size).toBe(cities.length);
  expect(cities.length).toBeGreaterThanOrEqual(80);
});
