import { Buffer } from 'buffer';
import type { IsoDate } from '../helpers/dates';
import type { SharedFile } from '../platform/platform';
import { apiClient } from './apiClient';

const EXPORT_TIMEOUT_MS = 60_000;
const JSON_INDENT = 2;

export async function fetchDataExport(date: IsoDate): Promise<SharedFile> {
  const response = await apiClient.get<unknown>('/export', {
    timeout: EXPORT_TIMEOUT_MS,
  });
  const json = JSON.stringify(response.data, null, JSON_INDENT);
  return {
    fileName: `lovage-export-${date}.json`,
    mimeType: 'application/json',
    base64Content: Buffer.from(json).toString('base64'),
  };
}

export async function fetchDoctorSummary(date: IsoDate): Promise<SharedFile> {
  const response = await apiClient.get<ArrayBuffer>('/doctor-summary', {
    responseType: 'arraybuffer',
  });
  return {
    fileName: `lovage-doctor-summary-${date}.pdf`,
    mimeType: 'application/pdf',
    base64Content: Buffer.from(response.data).toString('base64'),
  };
}
