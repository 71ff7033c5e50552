export interface ApiResponse {
  status: number;
  headers: Headers;
  bytes: Buffer;
  /** The parsed JSON body, if the response has one. */
  body: ReturnType<typeof JSON.parse>;
  errorCode: string | undefined;
}

export class ApiClient {
  constructor(
    readonly baseUrl: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  async sendRawRequest(path: string, init: RequestInit): Promise<ApiResponse> {
    const response = await fetch(this.baseUrl + path, {
      ...init,
      headers: { ...this.headers, ...init.headers },
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && headers.get('Content-Type')?.includes('application/json');
    const body = isJson ? JSON.parse(bytes.toString()) : undefined;
    return { status, headers, bytes, body, errorCode: body?.error?.code };
  }

  sendRequest(method: string, path: string, body?: unknown) {
    return this.sendRawRequest(
      path,
      body === undefined || body instanceof FormData
        ? { method, body }
        : { method, body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } },
    );
  }

  /** Returns the JSON body of a request that must succeed. */
  async callApi(method: string, path: string, body?: unknown) {
    const response = await this.sendRequest(method, path, body);
    if (response.status >= 300) {
      throw new Error(`${method} ${path} answered ${response.status}: ${response.bytes}`);
    }
    return response.body;
  }

  /** Returns the items of every page of a list. */
  async listItems(path: string, query: Record<string, string> = {}) {
    const items = [];
    let cursor = '';
    do {
      const page = await this.callApi(
        'GET',
        `${path}?${new URLSearchParams({ ...query, cursor })}`,
      );
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  async listIds(path: string, query?: Record<string, string>): Promise<string[]> {
    return (await this.listItems(path, query)).map((item) => item.id);
  }
}
