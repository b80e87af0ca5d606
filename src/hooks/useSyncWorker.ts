export function useSyncWorker(): void {
  return;
}
