// Tools are programs of their own: see runTool.ts. Plain JavaScript runs alike from the source and from the build.

/**
 * Answers each path that the server sends.
 * @template Result
 * @param {(path: string) => Promise<Result>} work
 */
export function serveTool(work) {
  // Ctrl-C and service managers signal every process. The server ends this one once its requests are answered.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
  process.on('message', async (path) => {
    const result = await work(String(path));
    if (process.connected) process.send?.({ result, memory: process.memoryUsage.rss() });
  });
  return work;
}
