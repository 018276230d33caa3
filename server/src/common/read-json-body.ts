/** An error status from another server. `describeError` logs its `code`. */
class UpstreamStatusError extends Error {
  constructor(readonly code: number) {
    super(`The upstream server answered with status ${code}.`);
  }
}

/** Returns the parsed body of a successful response, or throws. */
export async function readJsonBody(response: Response): Promise<unknown> {
  if (!response.ok) throw new UpstreamStatusError(response.status);
  return response.json();
}
