import type { Dependencies } from '../../dependencies.js';
import type { App } from '../../infrastructure/http/app.js';
import { downloadSchema, setDownloadHeaders } from '../../infrastructure/http/download.js';
import { getRequestLanguage } from '../../infrastructure/http/language.js';
import { companyParamsSchema } from '../../infrastructure/http/schemas.js';
import { EXPORT_TEXTS } from '../../locales/export-texts.js';
import { requirePermission } from '../companies/permissions.js';
import { generateArchiveEntries } from './archive-entries.js';
import { exportSummarySchema, getArchiveFileName, getExportSummary } from './export-summary.js';
import { periodSchema } from './period.js';
import { createZipStream } from './zip-stream.js';

const requestSchema = { params: companyParamsSchema, querystring: periodSchema };

export function registerExportRoutes(app: App, dependencies: Dependencies): void {
  const { db, clock } = dependencies;

  app.get(
    '/companies/:companyId/export-summary',
    { schema: { ...requestSchema, response: { 200: exportSummarySchema } } },
    async ({ userId, params, query }) => {
      await requirePermission(db, userId, params.companyId, 'read');
      return getExportSummary(db, params.companyId, query);
    },
  );

  app.get(
    '/companies/:companyId/export',
    // Fastify would answer HEAD by generating the whole archive and discarding it.
    { schema: { ...requestSchema, response: { 200: downloadSchema } }, exposeHeadRoute: false },
    async (request, reply) => {
      const { userId, params, query: period } = request;
      await requirePermission(db, userId, params.companyId, 'read');
      setDownloadHeaders(reply, await getArchiveFileName(db, params.companyId, period), 'application/zip');
      const texts = EXPORT_TEXTS[getRequestLanguage(request)];
      return createZipStream(generateArchiveEntries(dependencies, { ...params, period, texts }), clock.now());
    },
  );
}
