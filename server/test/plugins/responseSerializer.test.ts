import { expect, it } from 'vitest';
import { z } from 'zod';
import { compileSerializer } from '../../src/plugins/responseSerializer.ts';

const serializeResponse = compileSerializer({
  schema: z.object({ items: z.array(z.object({ name: z.string() })) }),
  method: 'GET',
  url: '/',
});

it('drops undeclared fields at any depth', () => {
  const response = { items: [{ name: 'Zinc', key: 'zinc' }], userId: 1 };

  expect(serializeResponse(response)).toBe('{"items":[{"name":"Zinc"}]}');
});

it('rejects a response that violates its schema', () => {
  expect(() => serializeResponse({ items: [{ name: 1 }] })).toThrow(
    'expected string',
  );
});
