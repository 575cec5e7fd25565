import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { WebApp } from './browser';

/** Gives a test file its own stand-in and browser. An uncaught exception fails the test. */
export function setUpWebApp(settings?: Record<string, string>): WebApp {
  const app = new WebApp();
  beforeAll(() => app.start(settings));
  afterEach(async () => {
    await app.closePages();
    expect(app.crashes.splice(0)).toEqual([]);
  });
  afterAll(() => app.stop());
  return app;
}
