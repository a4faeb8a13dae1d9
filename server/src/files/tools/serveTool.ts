type Tool<Result> = (path: string) => Promise<Result>;

/** Makes this process a tool for `runTool`, which answers each path that the server sends. */
export function serveTool<Result>(work: Tool<Result>): Tool<Result> {
  // Ctrl-C and service managers signal every process. The server ends this one once its requests are answered.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
  process.on('message', async (path) => {
    const result = await work(String(path));
    if (process.connected) process.send?.({ result, memory: process.memoryUsage.rss() });
  });
  return work;
}
