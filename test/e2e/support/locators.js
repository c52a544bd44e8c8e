function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens below the current one stay mounted, so their text has to be filtered out. */
function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

module.exports = { getButton, getVisibleText };
