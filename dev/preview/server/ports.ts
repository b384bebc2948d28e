export const LOOPBACK_HOST = '127.0.0.1';

export const PREVIEW_PORT = Number(process.env.INSTEP_PREVIEW_PORT ?? 8081);
export const API_PORT = Number(process.env.INSTEP_API_PORT ?? 8000);
export const MAILBOX_PORT = Number(process.env.INSTEP_MAILBOX_PORT ?? 8025);

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
