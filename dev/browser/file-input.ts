/** Opens the browser's file chooser. Resolves to an empty array when the user cancels. */
export function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", ...options });
  input.hidden = true;
  document.body.append(input);
  return new Promise((resolve) => {
    function finish(): void {
      resolve([...(input.files ?? [])]);
      input.remove();
    }
    input.addEventListener("change", finish);
    input.addEventListener("cancel", finish);
    input.click();
  });
}
