import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../test/renderWithProviders';
import { ErrorBoundary } from './ErrorBoundary';

it('reports a render error and offers Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('render failed');
  const onError = jest.fn();
  function FailingScreen(): never {
    throw error;
  }
  await renderWithProviders(
    <ErrorBoundary onError={onError}>
      <FailingScreen />
    </ErrorBoundary>,
  );

  expect(onError).toHaveBeenCalledWith(error);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
