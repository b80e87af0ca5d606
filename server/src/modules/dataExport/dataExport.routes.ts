import type { RouteModule } from '../../dependencies.ts';
import { DOWNLOAD_RATE_LIMIT } from '../account/downloadRateLimit.ts';
import { dataExportSchema } from './dataExport.schemas.ts';
import { exportUserData } from './dataExport.service.ts';

export const dataExportRoutes: RouteModule = app => {
  app.get(
    '/export',
    {
      config: { access: 'member', rateLimit: DOWNLOAD_RATE_LIMIT },
      schema: {
        summary: 'Export every record of the account',
        response: { 200: dataExportSchema },
      },
    },
    request => exportUserData(request.userContext),
  );
};
