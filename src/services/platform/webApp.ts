/** What a browser needs before the app opens offline and keeps its data. A phone needs none of it. */
export interface WebApp {
  /** Safari clears a site after a week without a visit. An installed copy is safe, but starts empty. */
  isSafariTab(): boolean;
  /** Whether the browser may clear the data, and installing the app would help. */
  needsInstalling(): Promise<boolean>;
  askToKeepData(): void;
  keepForOffline(): void;
}

export const webApp: WebApp = {
  isSafariTab: () => false,
  needsInstalling: async () => false,
  askToKeepData() {},
  keepForOffline() {},
};
