import { createUser } from '../../support/users.js';
import {
  createPointer,
  dragPanelTo,
  expectPanelFraction,
  getPanelButton,
  openCalendar,
} from '../calendar/support.js';
import { expect, test } from '../support/fixtures.js';

for (const pointerKind of ['touch', 'mouse']) {
  test(`the 12th has a dot in both views, and a ${pointerKind} drag reaches each height`, async ({
    server,
    openPhone,
  }) => {
    const user = await createUser(server);
    await user.api.post('/events', {
      title: 'Dentist',
      startAt: '2027-01-12T18:00:00Z',
      endAt: '2027-01-12T19:00:00Z',
    });
    const page = await openCalendar(openPhone, {
      user,
      hasTouch: pointerKind === 'touch',
      reducedMotion: 'no-preference',
    });
    const pointer = await createPointer(page, pointerKind);

    await expect(page.getByTestId('dots-2027-01-12')).toBeInViewport();
    await expect(page.getByTestId(/^dots-/)).toHaveCount(1);

    await page.getByTestId('day-2027-01-12').click();
    await page.getByRole('radio', { name: 'Week' }).click();
    await expect(page.getByTestId(/^day-\d/)).toHaveCount(7);
    await expect(page.getByTestId('dots-2027-01-12')).toBeInViewport();

    await expectPanelFraction(page, 0.5);
    await dragPanelTo(page, pointer, 0.25);
    await dragPanelTo(page, pointer, 0.5);
    await dragPanelTo(page, pointer, 0.9);
    await expect(getPanelButton(page, 'Dentist')).toBeInViewport();
  });
}
