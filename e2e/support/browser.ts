export const LAUNCH = {
  executablePath: process.env.CHROMIUM_PATH,
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-quic",
  ],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: "en-US",
  timezoneId: "America/Los_Angeles",
  // Every new profile would otherwise copy the whole build into its cache.
  serviceWorkers: "block" as const,
};
