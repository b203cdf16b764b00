import { Validator } from '@cfworker/json-schema';
import description from '../docs/openapi.json';
import { createApiKey } from '../functions/src/link/apiKeys';
import { routes } from '../functions/src/link/api/routes';
import { newId } from './customers';

function expectToFit(schema: object, value: unknown) {
  const validator = new Validator(
    {
      ...structuredClone(schema),
      components: structuredClone(description.components),
    },
    { defaultDraft: '2020-12' },
  );
  expect(validator.validate(value).errors).toEqual([]);
}

/** Calls the API in this process with a key of its own. Every reply must be one that the description lists. */
export async function apiClient() {
  const name = newId();
  const { key } = await createApiKey(name, Date.now());
  async function call(
    path: string,
    body?: unknown,
    authorization = `Bearer ${key}`,
  ) {
    const method = body === undefined ? 'get' : 'post';
    const response = await routes.request(`/v1${path}`, {
      method: method.toUpperCase(),
      headers: authorization ? { authorization } : {},
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const { status, headers } = response;
    const json = status === 204 ? null : await response.json();
    const template = path
      .replace(/\?.*/, '')
      .replace(/^\/lines\/[^/]+/, '/lines/{number}');
    const { content } = description.paths[template][method].responses[status];
    if (content) {
      expectToFit(content[headers.get('content-type')].schema, json);
    }
    return { status, headers, json };
  }
  const post = async (path: string, ...records: unknown[]) =>
    (await call(path, { records })).json.results;
  return { name, key, call, post };
}

export const expectDescribed = ({ id: _, ...event }) =>
  expectToFit(
    description.webhooks.event.post.requestBody.content['application/json']
      .schema,
    event,
  );
