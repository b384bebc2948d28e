export interface BackendConfig {
  apiBaseUrl: string;
  mailboxUrl: string;
}

export async function fetchBackendConfig(): Promise<BackendConfig> {
  return (await fetch('/config.json')).json();
}
