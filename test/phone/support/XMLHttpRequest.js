import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { phone } from './phone.js';

const allSent = () =>
  Object.assign(new Event('progress'), {
    lengthComputable: true,
    loaded: 1,
    total: 1,
  });

/** As much of React Native's XMLHttpRequest as axios uses, over real HTTP. */
export default class XMLHttpRequest extends EventTarget {
  onloadend = null;

  headers = {};

  upload = new EventTarget();

  aborted = new AbortController();

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  getAllResponseHeaders() {
    return Object.entries(this.responseHeaders)
      .map(header => header.join(': '))
      .join('\r\n');
  }

  abort() {
    this.aborted.abort();
  }

  async encode(form) {
    const encoded = new Response(form);
    this.setRequestHeader('Content-Type', encoded.headers.get('Content-Type'));
    return Buffer.from(await encoded.arrayBuffer());
  }

  async send(body) {
    const { method, url, headers, timeout } = this;
    const { network, process } = phone;
    const logged = { route: `${method} ${new URL(url).pathname}`, headers };
    phone.requests.push(logged);
    const fire = (event, facts) => {
      logged.answered = event === 'onloadend';
      if (phone.process === process) Object.assign(this, facts)[event]();
    };

    if (network === 'down') setTimeout(() => fire('onerror'));
    if (network === 'silent' && timeout)
      setTimeout(() => fire('ontimeout'), timeout);
    if (network !== 'up') return;

    const content = body instanceof FormData ? await this.encode(body) : body;
    request(
      url,
      { method, headers, agent: false, signal: this.aborted.signal },
      async response =>
        fire('onloadend', {
          status: response.statusCode,
          responseHeaders: response.headers,
          responseText: await text(response),
        }),
    )
      .on('error', () => fire('onerror'))
      .end(content, () => this.upload.dispatchEvent(allSent()));
  }
}
