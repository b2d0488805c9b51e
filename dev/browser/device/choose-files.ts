/** Opens the browser's file chooser. Empty when the person cancels. */
export function chooseFiles(options: { accept?: string; multiple?: boolean } = {}) {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}
