import type { BrowserContext, Page } from '@playwright/test';

/** A browser whose storage is on disk, as a user's is. Each start reads the same folder. */
export class Profile {
  private context?: BrowserContext;

  constructor(
    readonly folder: string,
    private readonly launch: () => Promise<BrowserContext>,
  ) {}

  /** Opens the app in a new tab, starting the browser if it is not running. */
  async open(path = '/'): Promise<Page> {
    this.context ??= await this.launch();
    const page = await this.context.newPage();
    await page.goto(path);
    return page;
  }

  async quit() {
    await this.context?.close();
    this.context = undefined;
  }

  async restart(path = '/'): Promise<Page> {
    await this.quit();
    return this.open(path);
  }

  /** Ends every process of the browser with no chance to save, as a crash does. */
  async kill() {
    const browser = this.context?.browser();
    if (!browser) throw new Error('The browser is not running.');
    const session = await browser.newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const main = processInfo.find(({ type }) => type === 'browser');
    if (!main) throw new Error('Chromium did not name its main process.');

    const gone = new Promise((resolve) => browser.once('disconnected', resolve));
    // Playwright makes the browser the leader of a process group, which a negative id names.
    process.kill(-main.id, 'SIGKILL');
    await gone;
    this.context = undefined;
  }
}
