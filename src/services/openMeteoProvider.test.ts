import {once} from 'node:events';
import {createServer} from 'node:http';
import {createOpenMeteoProvider} from './openMeteoProvider';

const LONDON = {lat: 51.50735, lon: -0.12776};
const CURRENT = {
  time: '2027-01-14T22:00',
  interval: 900,
  temperature_2m: 4.3,
  weather_code: 61,
  is_day: 0,
};

let server;

/** Returns a provider that talks to a loopback server which runs `handleRequest`. */
async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createOpenMeteoProvider(`http://127.0.0.1:${server.address().port}`);
}

function startServerWithReply(status, body) {
  return startServer((_request, response) => {
    response.writeHead(status, {'content-type': 'application/json'});
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
}

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

it('returns the temperature, the condition code and the day flag', async () => {
  const provider = await startServerWithReply(200, {current: CURRENT});

  await expect(provider.fetchConditions(LONDON)).resolves.toEqual({
    tempC: 4.3,
    conditionCode: 61,
    isDay: false,
  });
});

it('sends only coordinates rounded to 2 decimals', async () => {
  const provider = await startServerWithReply(200, {current: CURRENT});
  const requestEvent = once(server, 'request');

  await provider.fetchConditions(LONDON);

  const [request] = await requestEvent;
  expect(request.url).toBe(
    '/v1/forecast?latitude=51.51&longitude=-0.13&current=temperature_2m,weather_code,is_day',
  );
});

it.each([400, 429, 500])('rejects status %i', async status => {
  const provider = await startServerWithReply(status, {
    error: true,
    reason: 'Refused',
  });

  await expect(provider.fetchConditions(LONDON)).rejects.toThrow(
    `status ${status}`,
  );
});

it.each([
  ['temperature_2m', null],
  ['temperature_2m', '4.3'],
  ['temperature_2m', 9999],
  ['weather_code', null],
  ['is_day', null],
  ['is_day', 2],
])('rejects a reply whose %s is %p', async (field, value) => {
  const provider = await startServerWithReply(200, {
    current: {...CURRENT, [field]: value},
  });

  await expect(provider.fetchConditions(LONDON)).rejects.toThrow(field);
});

it('rejects a reply that is not JSON', async () => {
  const provider = await startServerWithReply(200, '<html>Hotel Wi-Fi</html>');

  await expect(provider.fetchConditions(LONDON)).rejects.toThrow('JSON');
});

it.each([
  ['no reply', () => {}],
  ['a body that stalls', (_request, response) => response.write('{"current"')],
])('times out after 8 s of %s', async (_description, handleRequest) => {
  const provider = await startServer(handleRequest);
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});

  const result = provider.fetchConditions(LONDON);
  await once(server, 'request');
  jest.advanceTimersByTime(8000);

  await expect(result).rejects.toThrow('timed out');
});

it('accepts a reply that arrives just before the timeout', async () => {
  const provider = await startServer(() => {});
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});

  const result = provider.fetchConditions(LONDON);
  const [, response] = await once(server, 'request');
  jest.advanceTimersByTime(7999);
  response.end(JSON.stringify({current: CURRENT}));

  await expect(result).resolves.toMatchObject({tempC: 4.3});
});
