export interface SetupLink {
  serverUrl: string;
  token: string;
}

/** The token is in the fragment, which a browser never sends, so no access log can record it. */
export function formatSetupLink({ serverUrl, token }: SetupLink): string {
  return `${serverUrl}/setup#${token}`;
}

export function parseSetupLink(url: string): SetupLink | null {
  const [, serverUrl, token] =
    /^(https?:\/\/[\w.:[\]-]+)\/setup#([\w-]{1,100})$/.exec(url.trim()) ?? [];
  return serverUrl && token ? { serverUrl, token } : null;
}
