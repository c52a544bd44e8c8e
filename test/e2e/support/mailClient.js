const { expect } = require('@playwright/test');

/** Reads the local mail server's inbox through the dev console at `consoleUrl`. */
function createMailClient(consoleUrl) {
  const usedCodes = new Set();

  /** Returns the messages to `email` as `{ subject, text }`, newest first. */
  async function listMessages(email) {
    const response = await fetch(`${consoleUrl}/api/mail`);
    const messages = await response.json();
    return messages.filter(message => message.to === email);
  }

  async function findUnusedCode(email) {
    const messages = await listMessages(email);
    return messages.find(({ signInCode }) => signInCode && !usedCodes.has(signInCode))?.signInCode;
  }

  /** Waits for a sign-in code to `email` that this client has not returned before. */
  async function readSignInCode(email) {
    await expect.poll(() => findUnusedCode(email), `a sign-in code for ${email}`).toBeDefined();
    const code = await findUnusedCode(email);
    usedCodes.add(code);
    return code;
  }

  return { listMessages, readSignInCode };
}

module.exports = { createMailClient };
