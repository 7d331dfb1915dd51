import { once } from 'node:events';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** Small, so that a few files already need `nextPageToken`. */
const PAGE_SIZE = 2;

const refusal = (code: number, reason: string, status?: string): [number, unknown] => [
  code,
  { error: { code, message: reason, status, errors: [{ reason }] } },
];

/** The part of Drive's v3 API that the library calls, on loopback. */
export async function startDriveMock() {
  const files = new Map<string, { name: string; body: string }>();
  const drive = { token: 'fresh', isFull: false, isBusy: false };
  let idsGiven = 0;

  function answer({ method, url, headers }: IncomingMessage, body: string): [number, unknown] {
    if (headers.authorization !== `Bearer ${drive.token}`) {
      return refusal(401, 'authError', 'UNAUTHENTICATED');
    }
    if (drive.isBusy) return refusal(429, 'rateLimitExceeded');
    const { pathname, searchParams } = new URL(url!, 'http://localhost');
    const id = /\/files\/(\w+)$/.exec(pathname)?.[1];
    if (pathname.startsWith('/upload/') && drive.isFull)
      return refusal(403, 'storageQuotaExceeded');
    if (method === 'POST') {
      const [metadata, content] = body.split(/\r\n--\w+/).map((part) => part.split('\r\n\r\n')[1]);
      files.set(`f${++idsGiven}`, { name: JSON.parse(metadata!).name, body: content! });
      return [200, { id: `f${idsGiven}` }];
    }
    if (!id) {
      const name = /name = '(.*?)'/.exec(searchParams.get('q')!)?.[1];
      const found = [...files].filter(([, file]) => !name || file.name === name);
      const start = Number(searchParams.get('pageToken') ?? 0);
      const end = start + PAGE_SIZE;
      const page = found.slice(start, end).map(([id, { name }]) => ({ id, name }));
      return [200, { files: page, nextPageToken: end < found.length ? String(end) : undefined }];
    }
    const file = files.get(id);
    if (!file) return refusal(404, 'notFound');
    if (method === 'GET') return [200, file.body];
    if (method === 'DELETE') return [files.delete(id) ? 204 : 404, ''];
    file.body = body;
    return [200, { id }];
  }

  const server = createServer(async (incoming, response) => {
    const [status, body] = answer(incoming, await text(incoming));
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  /** The library's addresses are fixed, so every request is sent here instead. */
  async function fetchFromMock(address: string, { method, headers, body }: RequestInit) {
    const { pathname, search } = new URL(address);
    const options = { host: '127.0.0.1', port, path: pathname + search, method, agent: false };
    const sent = request({ ...options, headers: headers as Record<string, string> }).end(body);
    const [response] = (await once(sent, 'response')) as [IncomingMessage];
    const content = await text(response);
    const status = response.statusCode!;
    return { status, ok: status < 300, text: () => content, json: () => JSON.parse(content) };
  }

  return { drive, fetch: fetchFromMock, stop: () => server.close() };
}
