import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../i18n/createI18n';
import { ScanGuidance } from './ScanGuidance';

test('links to Search after 8 seconds without a match', async () => {
  jest.useFakeTimers();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ScanGuidance isReadingPhoto={false} onOpenSearch={() => {}} />
    </I18nextProvider>,
  );

  await act(() => jest.advanceTimersByTimeAsync(7999));
  expect(screen.queryByRole('button')).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(screen.getByRole('button', { name: 'No match — try Search' })).toBeOnTheScreen();
});
