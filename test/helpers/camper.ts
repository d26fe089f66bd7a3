import type { FileChooser, Locator, Page } from "@playwright/test";
import { NOW } from "./browser";

type Name = string | RegExp;
type Role = Parameters<Page["getByRole"]>[0];

/** Uses the app as a person does: by the roles and words on the screen. A name given as text must match exactly. */
export class Camper {
	constructor(
		readonly page: Page,
		readonly url: string,
	) {}

	/** Opens the app with the page's clock running from `time`. */
	async open(query = "", time = NOW): Promise<void> {
		await this.page.clock.install({ time });
		await this.page.goto(`${this.url}/?${query}`);
		await this.role("heading", "Campluna").waitFor();
	}

	async restart(): Promise<void> {
		await this.page.reload();
		await this.role("heading", "Campluna").waitFor();
	}

	role(role: Role, name?: Name): Locator {
		return this.front().getByRole(role, { name, exact: true });
	}

	button(name: Name): Locator {
		return this.role("button", name);
	}

	field(name: Name): Locator {
		return this.role("textbox", name).or(this.role("searchbox", name));
	}

	text(words: Name): Locator {
		return this.front().getByText(words, { exact: true }).filter({ visible: true });
	}

	tap(name: Name): Promise<void> {
		return this.button(name).click();
	}

	tab(name: Name): Promise<void> {
		return this.role("tab", name).click();
	}

	type(name: Name, text: string): Promise<void> {
		return this.field(name).fill(text);
	}

	/** Types the text and presses Enter. */
	async enter(name: Name, text: string): Promise<void> {
		await this.type(name, text);
		await this.page.keyboard.press("Enter");
	}

	/** Taps a button that opens a file chooser, and answers it. */
	async chooseFiles(name: Name, files: Parameters<FileChooser["setFiles"]>[0]): Promise<void> {
		const chooser = this.page.waitForEvent("filechooser");
		await this.tap(name);
		await (await chooser).setFiles(files);
	}

	/** The topmost sheet or dialog, or else the page. */
	private front(): Locator {
		return this.page.locator("#root, [aria-modal=true], dialog").last();
	}
}
