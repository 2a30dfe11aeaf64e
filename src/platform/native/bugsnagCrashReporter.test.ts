import Bugsnag from '@bugsnag/expo';
import { createBugsnagCrashReporter } from './bugsnagCrashReporter';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn() }));

it('records no request or console breadcrumbs', () => {
  createBugsnagCrashReporter('key');
  expect(Bugsnag.start).toHaveBeenCalledWith(
    expect.objectContaining({ apiKey: 'key', enabledBreadcrumbTypes: ['state', 'error'] }),
  );
});

it('sends a reported error to Bugsnag', () => {
  const error = new Error('render failed');
  createBugsnagCrashReporter('key').reportError(error);
  expect(Bugsnag.notify).toHaveBeenCalledWith(error);
});
