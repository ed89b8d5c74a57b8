import { type LaunchOptions, type Page, chromium, test } from '@playwright/test';

/** Starts a Chromium whose storage is on disk, and is the same for each call within a test. */
export async function launchProfile(launchOptions: LaunchOptions): Promise<Page> {
  const profileDirectory = test.info().outputPath('profile');
  const context = await chromium.launchPersistentContext(profileDirectory, launchOptions);
  return context.newPage();
}
