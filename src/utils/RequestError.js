/** A failed API call. `status` is undefined when no response arrived. `message` and `fields` are shown to users. */
export class RequestError extends Error {
  constructor(status, body) {
    super(body?.message ?? 'Curashift cannot be reached. Try again.');
    this.name = 'RequestError';
    this.status = status;
    this.code = body?.code ?? 'unreachable';
    this.fields = body?.fields ?? {};
    this.isRetryable = status === undefined || status >= 500;
  }
}
