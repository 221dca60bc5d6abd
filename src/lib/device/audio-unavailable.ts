export function soundUnavailable(cause: unknown): Error {
  return new Error('The sound could not be started. Another app or a call may be using it.', { cause });
}
