import { z } from 'zod';
import type { RouteModule } from '../../dependencies.ts';
import { DOWNLOAD_RATE_LIMIT } from '../account/downloadRateLimit.ts';
import { createDoctorSummary } from './doctorSummary.service.ts';

const PDF_MEDIA_TYPE = 'application/pdf';

export const doctorSummaryRoutes: RouteModule = app => {
  app.get(
    '/doctor-summary',
    {
      config: { access: 'member', rateLimit: DOWNLOAD_RATE_LIMIT },
      schema: {
        summary: 'Get the summary for a doctor',
        response: {
          200: {
            description: 'A one-page PDF',
            content: { [PDF_MEDIA_TYPE]: { schema: z.unknown() } },
          },
        },
      },
    },
    async (request, reply) => {
      const pdf = await createDoctorSummary(request.userContext);
      return reply.type(PDF_MEDIA_TYPE).send(pdf);
    },
  );
};
