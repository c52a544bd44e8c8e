const { expect } = require('@playwright/test');

async function openAlerts(page) {
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'Price alerts' }).click();
}

/** Creates an alert from the Alerts screen. `direction` is "Above" or "Below". */
async function createAlert(page, { symbol, direction = 'Above', target }) {
  await page.getByRole('button', { name: 'New alert' }).click();
  if (symbol) {
    await page.getByRole('button', { name: /Now / }).click();
    await page.getByRole('dialog').getByLabel('Search').first().fill(symbol);
    await page.getByRole('button', { name: new RegExp(`^${symbol}, `) }).click();
  }
  await page.getByRole('radio', { name: direction }).click();
  await page.getByLabel('Target price').fill(target);
  await page.getByRole('button', { name: 'Create alert' }).click();
  await expect(page.getByLabel('Target price')).toHaveCount(0);
}

module.exports = { createAlert, openAlerts };
