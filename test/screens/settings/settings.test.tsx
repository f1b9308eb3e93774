import { screen } from '@testing-library/react-native';
import { darkPalette, lightPalette } from '../../../src/theme/palette';
import { renderApp } from '../../renderApp';
import { pressButtons, pressControl } from '../../support/controls';

async function renderSettings(options = {}) {
  const { services } = await renderApp(options);
  await pressControl('tab', 'Settings');
  return { services };
}

describe('Pro card', () => {
  it.each([
    ['free', /You’re on the free plan/],
    ['monthly', /^Monthly · renews .*\d{4}$/],
    ['notRenewing', /^Annual · ends .*\d{4}$/],
    ['trial', /^Free trial · paid from .*\d{4}$/],
    ['gracePeriod', /Update your payment method to keep Pro/],
    ['lifetime', /^Lifetime/],
    ['expired', /Your boxes are all still here/],
  ])('describes the %s entitlement', async (entitlement, expectedStatus) => {
    await renderSettings({ entitlement });

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  });

  it('opens the store’s subscription page', async () => {
    const { services } = await renderSettings({ entitlement: 'annual' });
    const openUrl = jest.spyOn(services.linking, 'openUrl');

    await pressButtons(/Manage subscription/);

    expect(openUrl).toHaveBeenCalledWith(services.billing.manageSubscriptionUrl);
  });

  it('shows the cached entitlement after a relaunch with the store unreachable', async () => {
    const { services } = await renderSettings({ entitlement: 'lifetime' });
    screen.unmount();
    services.billing.setBehavior('offline');

    await renderSettings({ services });

    expect(await screen.findByText('Lifetime · nothing to renew')).toBeOnTheScreen();
  });
});

describe('Restore purchases', () => {
  it('activates a purchase made on another device', async () => {
    await renderSettings({ entitlement: 'restorable' });

    await pressButtons(/Restore purchases/);

    expect(await screen.findByText('Lifetime · nothing to renew')).toBeOnTheScreen();
  });

  it('keeps Pro when the store fails', async () => {
    const { services } = await renderSettings({ entitlement: 'annual' });
    services.billing.setBehavior('offline');

    await pressButtons(/Restore purchases/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t reach the store/);
    expect(screen.getByText(/^Annual · renews/)).toBeOnTheScreen();
  });
});

it.each([
  ['Export CSV', 'Every box in one list'],
  ['Import CSV', 'Bring your list along'],
])('%s opens the Paywall without Pro', async (title, expectedHeadline) => {
  await renderSettings();

  await pressButtons(new RegExp(title));

  expect(await screen.findByRole('heading', { name: expectedHeadline })).toBeOnTheScreen();
});

describe('appearance', () => {
  it.each([
    ['Dark', darkPalette],
    ['Light', lightPalette],
  ])('applies the %s theme', async (name, expectedPalette) => {
    await renderSettings();

    await pressControl('radio', name);

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: expectedPalette.text,
    });
  });

  it('applies the selected theme to the system’s views', async () => {
    const { services } = await renderSettings();
    const setColorScheme = jest.spyOn(services.systemAppearance, 'setColorScheme');

    await pressControl('radio', 'Dark');

    expect(setColorScheme).toHaveBeenCalledWith('dark');
  });

  it('applies the selected language', async () => {
    await renderSettings();

    await pressButtons(/Language/);
    await pressControl('radio', /Deutsch/);

    expect(await screen.findByText('Käufe wiederherstellen')).toBeOnTheScreen();
  });
});
