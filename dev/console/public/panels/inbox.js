import { createCopyableItem, createItem, getElement, pollApi } from '../page.js';

const LISTED_MESSAGE_COUNT = 2;

function createMessageItem({ to, subject, signInCode, receivedAt }) {
  const time = new Date(receivedAt).toLocaleTimeString();
  if (signInCode) return createCopyableItem(`Sign-in code for ${to}, ${time}`, signInCode);
  return createItem(`To ${to}, ${time}`, subject);
}

export function setUpInbox() {
  pollApi(
    () => '/mail',
    messages => getElement('inbox').replaceChildren(...messages.slice(0, LISTED_MESSAGE_COUNT).map(createMessageItem)),
  );
}
