import { screen } from '@testing-library/react-native';
import { darkPalette, lightPalette } from '../../../src/theme/palette';
import { renderApp } from '../../renderApp';

async function openSettings(options = {}) {
  const { user, services } = await renderApp(options);
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  return { user, services, pressButton };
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
    await openSettings({ entitlement });

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  });

  it('opens the store’s subscription page', async () => {
    const { services, pressButton } = await openSettings({ entitlement: 'annual' });
    const openUrl = jest.spyOn(services.linking, 'openUrl');

    await pressButton(/Manage subscription/);

    expect(openUrl).toHaveBeenCalledWith(services.billing.manageSubscriptionUrl);
  });

  it('shows the cached entitlement after a relaunch with the store unreachable', async () => {
    const { services } = await openSettings({ entitlement: 'lifetime' });
    screen.unmount();
    services.billing.setBehavior('offline');

    await openSettings({ services });

    expect(await screen.findByText('Lifetime · nothing to renew')).toBeOnTheScreen();
  });
});

describe('Restore purchases', () => {
  it('activates a purchase made on another device', async () => {
    const { pressButton } = await openSettings({ entitlement: 'restorable' });

    await pressButton(/Restore purchases/);

    expect(await screen.findByText('Lifetime · nothing to renew')).toBeOnTheScreen();
  });

  it('keeps Pro when the store fails', async () => {
    const { services, pressButton } = await openSettings({ entitlement: 'annual' });
    services.billing.setBehavior('offline');

    await pressButton(/Restore purchases/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t reach the store/);
    expect(screen.getByText(/^Annual · renews/)).toBeOnTheScreen();
  });
});

describe.each([
  ['Export CSV', 'Every box in one list'],
  ['Import CSV', 'Bring your list along'],
])('%s', (title, paywallHeadline) => {
  it('opens the Paywall without Pro', async () => {
    const { pressButton } = await openSettings();

    await pressButton(new RegExp(title));

    expect(await screen.findByRole('heading', { name: paywallHeadline })).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  it.each([
    ['Dark', darkPalette],
    ['Light', lightPalette],
  ])('applies the %s theme', async (name, expectedPalette) => {
    const { user } = await openSettings();

    await user.press(await screen.findByRole('radio', { name }));

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: expectedPalette.text,
    });
  });

  it('applies the selected language', async () => {
    const { user, pressButton } = await openSettings();

    await pressButton(/Language/);
    await user.press(await screen.findByRole('radio', { name: /Deutsch/ }));

    expect(await screen.findByText('Käufe wiederherstellen')).toBeOnTheScreen();
  });
});
