import { expect, it } from 'vitest';
import { createTextSchema, emailSchema, phoneSchema, timestampSchema } from './common.ts';

it.each(['0000-01-01T00:00:00Z', '2027-01-11T10:00:00+23:59', '2999-12-31T23:59:00-12:00'])(
  'rejects the unsupported timestamp %s',
  (timestamp) => {
    expect(timestampSchema.safeParse(timestamp).success).toBe(false);
  },
);

it('accepts a timestamp with an offset', () => {
  expect(timestampSchema.safeParse('2027-01-11T10:00:00-03:00').success).toBe(true);
});

it.each(['a\0b', 'a\ud800b'])('rejects the text %j, which PostgreSQL cannot store', (text) => {
  expect(createTextSchema(10).safeParse(text).success).toBe(false);
});

it('accepts text with a surrogate pair', () => {
  expect(createTextSchema(10).parse('📦')).toBe('📦');
});

it('trims an e-mail address and converts it to lower case', () => {
  expect(emailSchema.parse(' Elena@NorthHaul.example ')).toBe('elena@northhaul.example');
});

it('rejects an overlong phone number without matching its pattern', () => {
  const { error } = phoneSchema.safeParse(`${'1'.repeat(100)}x`);

  expect(error?.issues.map(({ code }) => code)).toEqual(['too_big']);
});
