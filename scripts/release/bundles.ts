import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { equals, includesAll, type Check } from "./check";

const ANDROID_BUDGET_BYTES = 7_500_000;
const HERMES_MAGIC = "c61fbc03c103191f";
/** Source maps name files from the repository's root. */
const NOT_SHIPPED = /^\/(dev|test|bench|scripts)\//;

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

/** Checks the folder that `expo export --source-maps` wrote for one platform. */
export function checkBundle(folder: string, platform: "ios" | "android"): Check[] {
	const read = (name: string) => readFileSync(path.join(folder, name));
	const bundle: string = JSON.parse(read("metadata.json").toString()).fileMetadata[platform].bundle;
	const map: { sources: string[] } = JSON.parse(read(`${bundle}.map`).toString());
	const sources = map.sources.map((source) => source.replaceAll("\\", "/"));

	return [
		equals(`The ${platform} bundle is Hermes bytecode`, read(bundle).toString("hex", 0, 8), HERMES_MAGIC),
		includesAll(`The ${platform} bundle holds the store entry and the real purchase`, sources, [
			"/index.ts",
			"/src/device/purchase.ts",
		]),
		{
			claim: `The ${platform} bundle holds no development or test code`,
			faults: sources.filter((source) => NOT_SHIPPED.test(source)),
		},
	];
}

export function checkAndroidSize(folder: string): Check {
	const bytes = readdirSync(folder, { recursive: true, encoding: "utf8" })
		.filter((name) => !name.endsWith(".map"))
		.map((name) => statSync(path.join(folder, name)))
		.reduce((sum, entry) => sum + (entry.isFile() ? entry.size : 0), 0);

	return {
		claim: `The Android export (${megabytes(bytes)}) is at most ${megabytes(ANDROID_BUDGET_BYTES)}`,
		faults: bytes > ANDROID_BUDGET_BYTES ? [`bytes over: ${bytes - ANDROID_BUDGET_BYTES}`] : [],
	};
}
