/** Opens the browser's file chooser. Empty when the person cancels. */
export function chooseFiles(options: { accept?: string; multiple?: boolean } = {}) {
  const input = document.body.appendChild(document.createElement('input'));
  Object.assign(input, { type: 'file', hidden: true, ...options });
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  }).finally(() => input.remove());
}
