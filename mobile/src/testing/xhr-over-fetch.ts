/** As much of XMLHttpRequest as the app uses, answered by whatever a test has put in place of `fetch`. */
export class XhrOverFetch {
  readonly HEADERS_RECEIVED = 2;
  readonly upload: { onprogress?(event: { loaded: number }): void } = {};
  readyState = 0;
  status = 0;
  responseText = "";
  onreadystatechange?: () => void;
  onload?: () => void;
  onerror?: () => void;

  private readonly cancel = new AbortController();
  private readonly headers: Record<string, string> = {};
  private target = { method: "", address: "" };
  private reply?: Response;

  open = (method: string, address: string): void => void (this.target = { method, address });
  setRequestHeader = (name: string, value: string): void => void (this.headers[name] = value);
  getResponseHeader = (name: string): string | null => this.reply?.headers.get(name) ?? null;
  abort = (): void => this.cancel.abort();

  async send(body?: string | FormData): Promise<void> {
    const { target, headers, cancel } = this;
    try {
      this.reply = await fetch(target.address, {
        method: target.method,
        headers,
        body,
        signal: cancel.signal,
      });
      [this.readyState, this.status] = [this.HEADERS_RECEIVED, this.reply.status];
      this.onreadystatechange?.();
      this.responseText = await this.reply.text();
    } catch {
      return this.onerror?.();
    }
    this.onload?.();
  }
}
