import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

/**
 * The fastest levels cut a page of records to a fifth, and the default ones gain little more for
 * three times the work. Brotli comes first because it takes half of gzip's time.
 */
export async function registerCompression(app: FastifyInstance): Promise<void> {
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: constants.Z_BEST_SPEED },
    // For a reply up to this size, handing it to another thread costs more than compressing it.
    syncThreshold: 128 * 1024,
    globalDecompression: false,
  });
}
