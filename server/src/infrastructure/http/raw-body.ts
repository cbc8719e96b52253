import type { App } from './app.js';

/** Makes `request.body` the received bytes on the routes of `scope`, since a signature covers exactly those. */
export function acceptRawBodies(scope: App): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
}
