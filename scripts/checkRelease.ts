import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { checkAndroidSize, checkBundle } from "./release/bundles";
import type { Check } from "./release/check";
import { checkAndroid, checkIos, type Introspection } from "./release/configuration";
import { checkLinking, libraryManifests } from "./release/linking";
import { expo } from "./release/tools";

function report(checks: Check[]): void {
	for (const { claim, faults } of checks) {
		console.log(`${faults.length > 0 ? "FAIL" : "ok  "} ${claim}`);
		for (const fault of faults) console.log(`       ${fault}`);
		if (faults.length > 0) process.exitCode = 1;
	}
}

function checkExport(platform: "ios" | "android"): Check[] {
	const folder = mkdtempSync(path.join(tmpdir(), `campluna-${platform}-`));
	try {
		expo("export", "--platform", platform, "--source-maps", "--output-dir", folder);
		return [...checkBundle(folder, platform), ...(platform === "android" ? [checkAndroidSize(folder)] : [])];
	} finally {
		rmSync(folder, { recursive: true, force: true });
	}
}

async function main(): Promise<void> {
	const config: Introspection = JSON.parse(expo("config", "--type", "introspect", "--json"));
	report(checkAndroid(config, await libraryManifests()));
	report(checkIos(config));
	report(checkLinking());
	report(checkExport("ios"));
	report(checkExport("android"));
}

void main();
