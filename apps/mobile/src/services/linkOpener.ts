/** Each method rejects when no installed app can handle the request. */
export interface LinkOpener {
  /** Opens `https:` in the in-app browser, and `tel:` or `mailto:` in the app that handles it. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
