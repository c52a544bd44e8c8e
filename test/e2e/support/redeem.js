/** Creates a code through the operator's command line. */
async function createCode(server, { kind = 'gift', amount = '25' } = {}) {
  const output = await server.runCli('codes', 'create', '--kind', kind, '--token', 'DAI', '--amount', amount);
  return output.trim();
}

async function openRedeem(page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Redeem a code' }).click();
}

async function submitCode(page, code) {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('button', { name: 'Redeem', exact: true }).click();
}

module.exports = { createCode, openRedeem, submitCode };
