import which from 'which';

const onPath = name => which.sync(name, { nothrow: true });

/** The system's Chromium: `CHROMIUM_PATH`, or the first one on PATH. The shell is quickest. */
export const launchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
      .map(onPath)
      .find(Boolean),
};
