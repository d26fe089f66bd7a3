import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from "fflate";
import type { TFunction } from "i18next";
import { readFileSync } from "node:fs";
import type { Camper } from "./camper";

export const fixture = (name: string): Uint8Array => new Uint8Array(readFileSync(`test/fixtures/format1/${name}.zip`));

/** Unpacks a zip, edits its files and zips them again. */
export function repack(zip: Uint8Array, edit: (files: Unzipped) => Unzipped | void, level: 0 | 6 = 6): Uint8Array {
	const files = { ...unzipSync(zip) };
	return zipSync(edit(files) ?? files, { level });
}

export function jsonIn(zip: Uint8Array, file: string) {
	return JSON.parse(strFromU8(unzipSync(zip)[file]!));
}

/** `edit` changes the file's value in place. */
export function withJson(
	zip: Uint8Array,
	file: string,
	edit: (value: ReturnType<typeof jsonIn>) => unknown,
): Uint8Array {
	const value = jsonIn(zip, file);
	edit(value);
	return repack(zip, (files) => ({ ...files, [file]: strToU8(JSON.stringify(value)) }));
}

/** Flips one bit in the middle of the first file, not compressed, whose name starts so. */
export function withFlippedBit(zip: Uint8Array, prefix: string): Uint8Array {
	const [, bytes] = Object.entries(unzipSync(zip)).find(([name]) => name.startsWith(prefix))!;
	const at = Buffer.from(zip).indexOf(bytes) + (bytes.length >> 1);
	return zip.map((byte, index) => (index === at ? byte ^ 1 : byte));
}

/** From Settings, taps Export and gives the file that the browser downloads. */
export async function downloadExport(app: Camper, t: TFunction): Promise<Uint8Array> {
	const download = app.page.waitForEvent("download");
	await app.tap(new RegExp(`^${t("backup.export.title")}`));
	return new Uint8Array(readFileSync(await (await download).path()));
}

/** From Settings, taps Restore and picks this file. */
export async function pickExport(app: Camper, t: TFunction, zip: Uint8Array): Promise<void> {
	await app.chooseFiles(new RegExp(`^${t("backup.restore.title")}`), {
		name: "export.zip",
		mimeType: "application/zip",
		buffer: Buffer.from(zip),
	});
}

/** Slows the page's next reads of files, and holds those `after` them. Resolves to a function that lets them go. */
export async function stallReads({ page }: Camper, after = 0): Promise<() => Promise<void>> {
	const gate = await page.evaluateHandle(`(() => {
		const { promise, resolve } = Promise.withResolvers();
		let reads = 0;
		for (const { prototype } of [Blob, Response]) {
			const read = prototype.arrayBuffer;
			prototype.arrayBuffer = async function () {
				await (reads++ < ${after} ? new Promise((done) => setTimeout(done, 150)) : promise);
				return read.call(this);
			};
		}
		return { open: resolve };
	})()`);
	return () => gate.evaluate((held) => (held as { open(): void }).open());
}
