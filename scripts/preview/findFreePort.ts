import { createServer } from 'node:net';

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer()
      .once('error', () => resolve(false))
      .listen(port, () => server.close(() => resolve(true)));
  });
}

/** Returns the lowest port from `firstPort` up that can be listened on. */
export async function findFreePort(firstPort: number): Promise<number> {
  let port = firstPort;
  while (!(await isPortFree(port))) port++;
  return port;
}
