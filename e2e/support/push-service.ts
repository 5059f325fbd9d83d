import { createECDH, createPublicKey, randomBytes, randomUUID, verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { WebSocketServer, type WebSocket } from 'ws';

export interface Push {
  channel: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
  /** A browser has decrypted it and handed it to the service worker. */
  delivered?: boolean;
}

/** The code with which Firefox acknowledges a message that it could use. */
const DELIVERED = 100;

/**
 * A stand-in push service on loopback. It takes messages as RFC 8030 has them, refuses those whose VAPID token
 * is wrong, and passes them on in the WebSocket protocol that Firefox speaks to Mozilla's.
 */
export class PushService {
  readonly pushes: Push[] = [];
  /** The channels of browsers that are subscribed now, oldest first. */
  readonly channels = new Map<string, { socket: WebSocket; key: string }>();
  /** What a channel answers in place of 201. */
  readonly answers = new Map<string, { status: number; headers?: Record<string, string> }>();

  private readonly server = createServer(async (request, response) => {
    const push = { channel: request.url!.slice(1), headers: request.headers, body: await buffer(request) };
    if (!push.headers.ttl || !this.isSigned(push)) return void response.writeHead(401).end();
    const version = String(this.pushes.push(push) - 1);
    const { status, headers } = this.answers.get(push.channel) ?? { status: 201 };
    const data = push.body.toString('base64url');
    const message = { messageType: 'notification', channelID: push.channel, version, data };
    const encoding = push.headers['content-encoding'];
    this.channels.get(push.channel)?.socket.send(JSON.stringify({ ...message, headers: { encoding } }));
    response.writeHead(status, headers).end();
  });
  private readonly sockets = new WebSocketServer({ server: this.server }).on('connection', (socket) =>
    socket.on('message', (text) => this.hear(socket, JSON.parse(String(text)))),
  );

  static async start() {
    const service = new PushService();
    await once(service.server.listen(0, '127.0.0.1'), 'listening');
    return service;
  }

  get url() {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  /** Lets a server send here, and nowhere else. */
  get env() {
    return { BURNOUT_PUSH_SERVICES: this.url };
  }

  get firefoxPreferences() {
    return {
      'dom.push.serverURL': this.url.replace('http', 'ws'),
      'dom.push.testing.allowInsecureServerURL': true,
      'dom.push.connection.enabled': true,
      'permissions.default.desktop-notification': 1,
      'alerts.useSystemBackend': false,
    };
  }

  to(channel: string) {
    return this.pushes.filter((push) => push.channel === channel);
  }

  async close() {
    for (const socket of this.sockets.clients) socket.terminate();
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }

  private isSigned({ channel, headers }: Push): boolean {
    const [, signed, signature, key] =
      /^vapid t=([^.]+\.[^.]+)\.([^,]+), k=(.+)$/.exec(headers.authorization ?? '') ?? [];
    if (!key) return false;
    const point = Buffer.from(key, 'base64url');
    const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) => half.toString('base64url'));
    const publicKey = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
    const { aud, exp, sub } = JSON.parse(Buffer.from(signed.split('.')[1], 'base64url').toString());
    const hoursLeft = (exp - Date.now() / 1000) / 3600;
    return (
      point.equals(Buffer.from(this.channels.get(channel)?.key ?? key, 'base64url')) &&
      aud === this.url &&
      /^(https|mailto):/.test(sub) &&
      hoursLeft > 0 &&
      hoursLeft <= 24 &&
      verify(
        'sha256',
        Buffer.from(signed),
        { key: publicKey, dsaEncoding: 'ieee-p1363' },
        Buffer.from(signature, 'base64url'),
      )
    );
  }

  private hear(socket: WebSocket, message: FromFirefox) {
    const { messageType, channelID } = message;
    const reply = (more = {}) =>
      socket.send(JSON.stringify({ messageType, channelID, status: 200, ...more }));
    if (messageType === 'hello') reply({ uaid: message.uaid || randomUUID(), use_webpush: true });
    if (messageType === 'register') {
      this.channels.set(channelID, { socket, key: message.key });
      reply({ pushEndpoint: `${this.url}/${channelID}` });
    }
    if (messageType === 'unregister') {
      this.channels.delete(channelID);
      reply();
    }
    for (const { version, code } of message.updates ?? [])
      this.pushes[version].delivered = code === DELIVERED;
  }
}

interface FromFirefox {
  messageType: string;
  channelID: string;
  key: string;
  uaid?: string;
  updates?: { version: number; code: number }[];
}

/** A subscription with no browser behind it, and the keys that open its messages. */
export function newSubscriber(serviceUrl: string) {
  const [channel, privateKey, authSecret] = [randomUUID(), createECDH('prime256v1'), randomBytes(16)];
  const keys = { p256dh: privateKey.generateKeys('base64url'), auth: authSecret.toString('base64url') };
  return { channel, address: { endpoint: `${serviceUrl}/${channel}`, keys }, privateKey, authSecret };
}
