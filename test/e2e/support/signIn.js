const { randomBytes } = require('node:crypto');

const { expect } = require('@playwright/test');

function generateEmail() {
  return `trader.${randomBytes(3).toString('hex')}@example.com`;
}

/** Fills in the open sign-in screen, waits until it closes and returns the email address. */
async function completeSignIn(page, mail, email = generateEmail()) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Sign-in code').fill(await mail.readSignInCode(email));
  await expect(page.getByLabel('Sign-in code')).toHaveCount(0);
  return email;
}

/** Signs in from any tab, ends on Profile and returns the email address. */
async function signIn(page, mail, email) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign in or sign up' }).click();
  return completeSignIn(page, mail, email);
}

module.exports = { completeSignIn, generateEmail, signIn };
