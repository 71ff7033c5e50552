export type AppConfig = Readonly<{
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  operatorEmail: string;
}>;
