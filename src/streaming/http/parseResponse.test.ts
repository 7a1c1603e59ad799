import * as v from 'valibot';

import { createSuccess } from '@/src/utils/result';

import { createListSchema, parseResponse } from './parseResponse';

const schema = v.object({ items: createListSchema(v.object({ id: v.string() })) });

function buildResponse(body, status = 200) {
  return createSuccess({ status, body: JSON.stringify(body) });
}

describe('parseResponse', () => {
  it.each([null, {}, { items: 'text' }])('returns serverError for the body %j', (body) => {
    expect(parseResponse(buildResponse(body), schema).error.code).toBe('serverError');
  });

  it.each([400, 404])('returns serverError for status %i', (status) => {
    expect(parseResponse(buildResponse({ items: [] }, status), schema).error.code).toBe(
      'serverError'
    );
  });

  it('drops null and malformed list entries', () => {
    const response = buildResponse({ items: [null, { id: 1 }, { id: 'a' }] });

    expect(parseResponse(response, schema).value).toEqual({ items: [{ id: 'a' }] });
  });
});
