/** Opens the browser's file chooser; resolves to no files when it is cancelled. */
export function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export async function readBlob(objectUrl: string): Promise<Blob> {
  return (await fetch(objectUrl)).blob();
}
