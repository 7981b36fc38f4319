/** Host name or IP address that opens the dev servers to the local network. */
export const DEV_HOST = process.env.DEV_HOST || undefined;
export const API_PORT = Number(process.env.API_PORT ?? 8000);
export const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);

export const BIND_ADDRESS = DEV_HOST ? '0.0.0.0' : '127.0.0.1';
export const API_URL = `http://${DEV_HOST ?? 'localhost'}:${API_PORT}`;
/** Always localhost: browsers offer passkeys and geolocation only to secure origins. */
export const PREVIEW_URL = `http://localhost:${METRO_PORT}`;
