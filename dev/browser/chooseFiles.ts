/** Opens the browser's file chooser. Cancelling it gives no files. */
export function chooseFiles(attributes: Record<string, string> = {}): Promise<File[]> {
	const input = Object.assign(document.createElement("input"), { type: "file", hidden: true });
	for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
	document.body.append(input);
	return new Promise((resolve) => {
		input.onchange = input.oncancel = () => {
			resolve([...(input.files ?? [])]);
			input.remove();
		};
		input.click();
	});
}
