import { installPlatform } from '../../platform/current.js';
import * as files from '../../platform/phone/files.js';
import { pickDocument, uploadDocument } from '../../services/documents.js';
import { worksUnderWay } from '../../services/worksUnderWay.js';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    canceled: false,
    assets: [
      {
        uri: 'file:///cache/1.jtd',
        name: '議事録.jtd',
        size: 10,
        mimeType: null,
      },
    ],
  }),
}));

// Jest has Node's FormData. A phone's must be there before axios loads.
jest.mock('axios', () => {
  global.FormData = jest.requireActual(
    'react-native/Libraries/Network/FormData',
  ).default;
  return jest.requireActual('axios');
});

/** Stands in for the network: takes half the body, then answers or `stalls`. Gives what it saw. */
function takeOneRequest({ stalls } = {}) {
  const seen = {};
  jest.spyOn(global, 'XMLHttpRequest').mockImplementation(() => {
    const listeners = {};
    return Object.assign(seen, {
      headers: {},
      onloadend: null,
      upload: {
        removeEventListener: jest.fn(),
        addEventListener: (event, listener) =>
          Object.assign(listeners, { [event]: listener }),
      },
      open: jest.fn(),
      abort: jest.fn(),
      setRequestHeader: (name, value) =>
        Object.assign(seen.headers, { [name]: value }),
      send(form) {
        listeners.progress({ lengthComputable: true, loaded: 5, total: 10 });
        if (stalls) return;
        Object.assign(seen, {
          parts: form.getParts(),
          status: 201,
        }).onloadend();
      },
    });
  });
  return seen;
}

test('a picked file goes up as React Native needs it, with its name as text', async () => {
  installPlatform({ files, languages: [], apiUrl: 'https://club.example.org' });
  const request = takeOneRequest();
  await uploadDocument(await pickDocument(), {
    title: '議事録',
    eventId: undefined,
  });

  expect(request.parts).toMatchObject([
    { fieldName: 'title', string: '議事録' },
    { fieldName: 'fileName', string: '議事録.jtd' },
    {
      fieldName: 'file',
      uri: 'file:///cache/1.jtd',
      headers: { 'content-type': 'application/octet-stream' },
    },
  ]);
  expect(request.headers).not.toHaveProperty('Content-Type');
  expect(request.timeout).toBeGreaterThan(15_000);
});

test('an upload that stalls for 15 seconds fails, once the server confirms it', async () => {
  jest.useFakeTimers();
  installPlatform({ files, languages: [], apiUrl: 'https://club.example.org' });
  const request = takeOneRequest({ stalls: true });
  const failed = jest.fn();
  uploadDocument(await pickDocument(), {}, jest.fn()).catch(failed);

  await jest.advanceTimersByTimeAsync(14_000);
  expect(failed).not.toHaveBeenCalled();
  expect(worksUnderWay()).toMatchObject([
    { name: '議事録.jtd', fraction: 0.5 },
  ]);
  const followUp = {
    onloadend: null,
    status: 200,
    responseText: '{"saved":false}',
    open: jest.fn(),
    send: () => followUp.onloadend(),
  };
  global.XMLHttpRequest.mockImplementation(() => followUp);
  await jest.advanceTimersByTimeAsync(1000);
  expect(followUp.open.mock.calls[0]).toContain(
    'https://club.example.org/outcomes',
  );
  expect(failed.mock.calls).toMatchObject([[{ code: 'unreachable' }]]);
  expect(request.abort).toHaveBeenCalled();
  jest.useRealTimers();
});
