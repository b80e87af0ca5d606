export function useReceiptSync(): void {
  return;
}
