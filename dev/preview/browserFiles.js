/** Downloads each `{name, type, base64}` file. */
export function downloadFiles(files) {
  for (const {name, type, base64} of files) {
    const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], {type}));
    link.download = name;
    link.click();
  }
}

function readAsBase64(file) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

/** Resolves the chosen `{name, base64}`, or `null` on cancel. */
export async function chooseFile() {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
  });
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const [file] = input.files;
  return file ? {name: file.name, base64: await readAsBase64(file)} : null;
}
