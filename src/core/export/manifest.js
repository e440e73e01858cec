/** Lists `files`, each `{ name, sha256 }`, in the format that `sha256sum -c` reads. */
export function buildManifest(files) {
  return files.map(({ name, sha256 }) => `${sha256}  ${name}\n`).join('');
}
