import '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps a large or short-lived query out of the cache on disk. */
      isMemoryOnly?: boolean;
    };
  }
}
