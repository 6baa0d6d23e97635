import { createApplicant, getAdvisor } from '../../support/users.js';
import { getText } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

test('tuition of 4000 and aid of 4500 show 0 out of pocket', async ({ server, openPhone }) => {
  const applicant = await createApplicant(server, { stage: 'submitted' });
  const advisor = await getAdvisor(server);
  await advisor.api.patch(`/applicants/${applicant.id}/aid`, {
    status: 'awarded',
    tuitionCost: 4000,
    aidAmount: 4500,
  });

  const page = await openPhone({ user: applicant, link: 'aid' });

  await expect(page.getByTestId('out-of-pocket')).toHaveText('$0');
  await expect(getText(page, '$4,000')).toBeVisible();
  await expect(getText(page, '$4,500')).toBeVisible();
});
