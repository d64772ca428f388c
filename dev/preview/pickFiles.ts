/** Opens the browser's file dialog. Returns no file if the user cancels. */
export function pickFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export async function pickImageUris(): Promise<string[]> {
  const files = await pickFiles({ accept: 'image/*', multiple: true });
  return files.map((file) => URL.createObjectURL(file));
}
