// Helpers that the console's panels and the transaction page share.
const POLL_INTERVAL_MS = 1500;
const TOAST_DURATION_MS = 4000;

let toastTimer;

export function getElement(id) {
  return document.getElementById(id);
}

/** Strings among `children` become text nodes, never markup. */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

export async function requestApi(method, path, body) {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(`/api${path}`, { method, headers, body: JSON.stringify(body) });
  const result = await response.json();
  if (!response.ok) throw new Error(result.message);
  return result;
}

function showToast(message, className) {
  const toast = Object.assign(getElement('toast'), { textContent: message, className });
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
}

export function showError(error) {
  showToast(error.message, 'error');
}

/** Returns an event handler that runs `action` with its button disabled, then shows its result or its error. */
export function createHandler(action) {
  return async event => {
    event.preventDefault();
    const button = event.submitter ?? event.currentTarget;
    button.disabled = true;
    try {
      showToast(await action(), '');
    } catch (error) {
      showError(error);
    } finally {
      button.disabled = false;
    }
  };
}

/** Calls `render` whenever the response at `getPath()` changes. Returns a function that polls at once. */
export function pollApi(getPath, render) {
  let renderedJson;

  async function runPoll() {
    try {
      const result = await requestApi('GET', getPath());
      if (JSON.stringify(result) !== renderedJson) render(result);
      renderedJson = JSON.stringify(result);
    } catch (error) {
      showError(error);
    }
  }

  runPoll();
  setInterval(runPoll, POLL_INTERVAL_MS);
  return runPoll;
}

function formatAccount({ address, label }) {
  return label ?? `${address.slice(0, 6)}…${address.slice(-4)}`;
}

export function formatParties({ from, to }) {
  return `${formatAccount(from)} to ${formatAccount(to)}`;
}

/** A row with a caption above a value, followed by `controls`. */
export function createItem(caption, value, ...controls) {
  const text = createElement(
    'div',
    { className: 'grow' },
    createElement('div', { className: 'secondary truncated' }, caption),
    createElement('div', { className: 'truncated', title: value }, createElement('strong', {}, value)),
  );
  return createElement('div', { className: 'item' }, text, ...controls);
}

export function createLinkButton(label, action) {
  return createElement('button', { className: 'link', onclick: createHandler(action) }, label);
}

export function createCopyableItem(caption, value) {
  async function copyValue() {
    await navigator.clipboard.writeText(value);
    return 'Copied';
  }
  return createItem(caption, value, createLinkButton('Copy', copyValue));
}
