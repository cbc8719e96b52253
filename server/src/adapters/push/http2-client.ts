import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';

interface Http2Client {
  post(path: string, headers: OutgoingHttpHeaders, body: string): Promise<{ status: number; body: string }>;
}

/** Sends every request over one connection, which it opens on first use and replaces after a failure. */
export function createHttp2Client(origin: string, timeoutMs: number): Http2Client {
  let currentSession: ClientHttp2Session | undefined;

  function getSession(): ClientHttp2Session {
    if (currentSession && !currentSession.closed && !currentSession.destroyed) return currentSession;
    // A session error also reaches each open stream, which rejects its request.
    currentSession = connect(origin).on('error', () => {});
    currentSession.unref();
    return currentSession;
  }

  return {
    async post(path, headers, body) {
      const session = getSession();
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        const stream = session.request({ ':method': 'POST', ':path': path, ...headers }, { signal });
        let status: number | undefined;
        stream.once('response', (responseHeaders) => (status = responseHeaders[':status']));
        const responseBody = await text(stream.end(body));
        if (status === undefined) throw new Error(`${origin} closed the stream without a response`);
        return { status, body: responseBody };
      } catch (error) {
        // A connection that a network device has dropped stays silent. Closing lets its other streams finish.
        session.close();
        throw error;
      }
    },
  };
}
