export const API_PORT = 3100;
export const APP_PORT = 8181;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
