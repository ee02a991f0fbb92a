/** Opens the browser's file chooser. Resolves an empty array when cancelled. */
export const chooseFiles = (options: {
  accept?: string;
  multiple?: boolean;
}): Promise<File[]> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), options);
    input.type = 'file';
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
