const PORT_OFFSET = 1000;

/** Each dev server has its own data server, so that several can run at once. */
export function getDataServerPort(metroPort: number): number {
  return metroPort + PORT_OFFSET;
}
