const configFile = 'dev/vite.config.mts';

/** Makes a production build of the browser entry, and serves it. */
export async function serveBuild() {
  const {build, preview} = await import('vite');
  await build({configFile, logLevel: 'error'});
  const server = await preview({configFile});
  return {url: server.resolvedUrls!.local[0]!, close: () => server.close()};
}
