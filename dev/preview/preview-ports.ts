/** The page finds the stand-in feed server by convention, so one export runs on any port. */
export function getFeedPort(pagePort: number): number {
  return pagePort + 1;
}
