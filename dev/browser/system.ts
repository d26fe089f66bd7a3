import { deviceSystem } from "../../src/device/system";
import type { SystemService } from "../../src/services/system";

/** Shows what a phone would hand to another app. */
async function showHandover(title: string, text: string): Promise<void> {
	const element = <Tag extends keyof HTMLElementTagNameMap>(
		tag: Tag,
		textContent: string,
		css: string,
	): HTMLElementTagNameMap[Tag] => {
		const created = Object.assign(document.createElement(tag), { textContent });
		created.style.cssText = css;
		return created;
	};
	const dialog = element("dialog", "", "font: 15px system-ui; border: 0; border-radius: 12px; width: 280px");
	const done = element("button", "Done", "font: inherit; width: 100%; height: 44px");
	dialog.ariaLabel = title;
	dialog.append(element("strong", title, ""), element("pre", text, "font: inherit; white-space: pre-wrap"), done);
	done.onclick = dialog.onclose = () => dialog.remove();
	document.body.append(dialog);
	dialog.showModal();
}

export const browserSystem: SystemService = {
	copyText: deviceSystem.copyText,
	shareText: (text) => showHandover("Share sheet", text),
	openSettings: () => showHandover("System settings", "A phone opens its settings for Campluna here."),
	dial: (number) => showHandover("Dialler", number),
};
