function chooseFile() {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export async function pickTextFile({ maxBytes }) {
  const file = await chooseFile();
  if (!file) return null;
  return { name: file.name, size: file.size, text: file.size > maxBytes ? null : await file.text() };
}

export async function downloadFile({ fileName, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}
