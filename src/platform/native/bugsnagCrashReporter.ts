import Bugsnag from '@bugsnag/expo';
import type { CrashReporter } from '../crashReporter';

export function createBugsnagCrashReporter(apiKey: string): CrashReporter {
  Bugsnag.start({
    apiKey,
    // Request and console breadcrumbs could hold a position, a token or message text.
    enabledBreadcrumbTypes: ['state', 'error'],
    logger: null,
  });
  return { reportError: (error) => Bugsnag.notify(error) };
}
