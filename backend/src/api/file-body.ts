import { limits, MEGABYTE } from '@delivery-ops/domain';
import type { FastifyInstance, RouteOptions } from 'fastify';

/** Adds a route whose body is a file's bytes, whatever type the caller says that they have. */
export function addFileRoute(app: FastifyInstance, options: RouteOptions): void {
  void app.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, parsed) =>
      parsed(null, bytes),
    );
    scope.route({ ...options, bodyLimit: limits.statementFileMegabytes * MEGABYTE });
    done();
  });
}
