import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { WEB_DIR } from '../support/build-web-app.ts';
import { copyRelease, deploy } from '../support/deployment.ts';
import { expectText, heading, signInByCode } from '../support/gestures.ts';
import { test as base } from '../support/journey.ts';

const test = base.extend({
  world: async ({}, provide) => {
    const release = await copyRelease();
    const deployment = await deploy(release.folder);
    await cp(WEB_DIR, join(deployment.folder, 'app/dist'), { recursive: true });
    await provide({
      ...(await deployment.start()),
      mailer: {
        get mails() {
          return deployment.smtp.mails.map((mail) => ({ ...mail, to: mail.recipients[0] }));
        },
      },
    });
    await deployment.remove();
    await release.remove();
  },
});

test('the production server signs a person in with the code that came by SMTP', async ({ open, world }) => {
  const page = await open(null, '/sign-in');
  await signInByCode(page, world, 'odette@example.com', { name: 'Odette Martin' });
  await expect(heading(page, 'Shops')).toBeVisible();
  expect(world.mailer.mails).toMatchObject([{ html: expect.stringContaining('<html lang="en">') }]);

  await page.goto('/account');
  await expectText(page, 'odette@example.com');
  expect(world.complaints).toEqual([]);
});
