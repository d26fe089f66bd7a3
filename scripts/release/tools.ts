import { execFileSync } from "node:child_process";
import path from "node:path";

const ROOT = path.join(__dirname, "../..");

function run(bin: string, args: string[]): string {
	return execFileSync(process.execPath, [require.resolve(bin), ...args], {
		cwd: ROOT,
		env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
		encoding: "utf8",
		stdio: ["ignore", "pipe", "inherit"],
		maxBuffer: Infinity,
	});
}

export const expo = (...args: string[]): string => run("expo/bin/cli", args);

export const autolinking = (...args: string[]): string => run("expo/bin/autolinking", args);
